import { readBlob } from '../../support/backend';
import { button, field, signIn, text } from '../../support/browser';
import { aFile, bodyOf, onUpload, pagesOf, pick } from '../../support/posting';
import { anyOf } from '../camera';

/** Both kinds of post form. The upload hangs and then fails, so nothing is published. */
export async function posting(camera, { creator, manga, novel }) {
  const { page, words, go, visit, press, choose, shoot, shootDialog } = camera;
  const { post } = words;
  const toggle = name => page.getByRole('switch', { name }).click();

  await signIn(page, creator, '/post');
  await button(page, post.publish).waitFor();
  await shoot('empty');
  await press(post.publish);
  await shoot('problems');

  const files = (await pagesOf(manga)).map(({ blobPath, order }) =>
    aFile(`page-${order + 1}.webp`, readBlob(blobPath)),
  );
  await field(page, words.common.genre).selectOption('manga');
  await pick(page, post.pages.add, files);
  await field(page, post.about.title).fill(manga.title);
  await field(page, post.about.caption).fill(manga.caption);
  await field(page, post.about.tags).fill(manga.tags.join(' '));
  await button(page, anyOf(post.pages.page))
    .nth(files.length - 1)
    .waitFor();
  await choose(words.directions[manga.direction]);
  await shoot('form', { showing: field(page, words.common.genre) });
  await shootDialog('page', anyOf(post.pages.page));
  await shoot('about', { showing: field(page, post.about.tags) });
  await toggle(post.options.allowDownload);
  await choose(words.usageScopes.non_commercial_credit);
  await field(page, post.options.price).fill('100');
  await shoot('options', { showing: field(page, post.options.price) });
  await press(post.links.add.related);
  await shoot('link-picker');
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await shoot('links', { showing: button(page, post.publish) });

  let fail;
  const failed = new Promise(resolve => (fail = resolve));
  await onUpload(page, route => failed.then(() => route.fulfill({ status: 500 })));
  await press(post.publish);
  await shoot('progress');
  fail();
  await text(page, post.progress.failed).waitFor();
  await shoot('failed');
  await press(post.progress.backToForm);

  await visit({ defaults: '/me/defaults' });
  await go('/post');
  await field(page, words.common.genre).selectOption('novel');
  await field(page, post.text.label).fill(await bodyOf(novel));
  await shoot('text', { showing: field(page, post.text.label) });
  await toggle(post.text.preview);
  await shoot('text-preview');
  await visit({ drafts: '/me/drafts' });
  await shootDialog('discard', anyOf(post.drafts.discardTitled));
}
