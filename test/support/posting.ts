import { paths } from '@meguri/domain/paths';
import { blobPathsOf } from '@meguri/domain/workContent';
import { stored, storedIn } from './backend';
import { button, expect, field } from './browser';

export const aFile = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

/** Presses a button that opens the picker, and picks these files. */
export async function pick(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** Fills the open post form. */
export async function fillPost(page, { genre, title, files, body }) {
  await field(page, 'Genre').selectOption(genre);
  if (files) {
    await pick(page, 'Add images', files);
  } else {
    await field(page, 'Text').fill(body);
  }
  await field(page, 'Title').fill(title);
}

/** Publishes the open form, waits for the work's detail, and gives the stored work. */
export async function publish(page, buttonName = 'Publish') {
  await button(page, buttonName).click({ timeout: 60_000 });
  await expect(page).toHaveURL(/\/works\/\w+$/, { timeout: 60_000 });
  return stored(paths.work(page.url().split('/').pop()));
}

export const pagesOf = work => storedIn(paths.pages(work.id), 'revision', work.revision);

export async function bodyOf(work) {
  const chunks = await storedIn(paths.chunks(work.id), 'revision', work.revision);
  return chunks.map(chunk => chunk.text).join('');
}

/** Every blob path that the work names. */
export async function namedFilesOf(work) {
  return [work.cover.thumbnailPath, ...(await pagesOf(work)).flatMap(blobPathsOf)].sort();
}

/** Hands each upload to `decide`, with its blob path. */
export function onUpload(page, decide) {
  return page.route('**/stand-ins/media/**', route =>
    route.request().method() === 'PUT'
      ? decide(route, route.request().url().split('/media/')[1])
      : route.fallback(),
  );
}
