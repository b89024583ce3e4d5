import { paths } from '@meguri/domain/paths';
import { setAll } from '../../support/backend';
import { button, cutOff, signIn, text } from '../../support/browser';

/** What is gone, unreadable, slow and out of reach. */
export async function trouble({ page, words, go, visit, shoot }, { creator, manga, locked }) {
  await setAll([[paths.user('unreadable'), {}]]);
  await signIn(page, creator, '/settings');
  await button(page, words.signIn.signOut).waitFor();
  await visit({
    'work-gone': '/works/gone',
    'user-gone': '/users/gone',
    error: '/users/unreadable',
  });

  const reconnect = await cutOff(page, 'server silent');
  await go('/jobs');
  await shoot('loading', { isLoading: true });
  await reconnect();

  await cutOff(page);
  await page.context().setOffline(true);
  await text(page, words.common.offline).waitFor();
  await visit({
    'offline-feed': '/',
    'offline-profile': '/me',
    'offline-reader': `/works/${manga.id}/pages`,
    'offline-points': `/me/points?forWorkId=${locked.id}`,
  });
  await go('/post');
  await shoot('offline-post', { showing: button(page, words.post.publish) });
}
