import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FormProvider, useForm } from 'react-hook-form';
import { renderSignedIn } from '../../../../../test/support/render';
import { Failure } from '../../../shared/transforms/failure';
import { PagesField } from '../pages/PagesField';
import { sortByName } from '../pages/PageTransform';
import { usePages } from '../pages/usePages';
import { uploadPages } from '../publishing/UploadService';

const SIZE = { width: 800, height: 1200 };
const aPage = name => ({
  id: name,
  files: { ...SIZE, blobPath: name, sliceHeight: 1200, moreSlices: [], full: null },
  thumbnail: { blobPath: `thumbnail of ${name}` },
  picked: { ...SIZE, name },
});

test('sorting reads numbers as numbers in any width, and leaves published pages in place', () => {
  const published = { id: 'published', picked: null };
  const pages = [
    aPage('p10.png'),
    published,
    ...['ｐ３.png', 'P2.jpg', 'p1b.png', 'p1.png'].map(aPage),
  ];

  expect(sortByName(pages).map(page => page.id)).toEqual([
    'p1.png',
    'published',
    'p1b.png',
    'P2.jpg',
    'ｐ３.png',
    'p10.png',
  ]);
});

test('denied photo access is asked for only on picking, and leads to the settings', async () => {
  const pickImages = jest.fn().mockRejectedValue(new Failure('photoAccessDenied'));
  const openSettings = jest.fn().mockResolvedValue();
  const Pages = () => <PagesField pages={usePages('draft')} limit={10} />;
  function Form() {
    return (
      <FormProvider {...useForm({ defaultValues: { pages: [] } })}>
        <Pages />
      </FormProvider>
    );
  }
  renderSignedIn(<Form />, { ports: { mediaStore: {}, filePicker: { pickImages }, openSettings } });
  expect(pickImages).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Add images' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(screen.getByText(/no access to your photos/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

/** Uploads pages to a slow store, and gives the most prepared files that were held at once. */
async function mostFilesHeld(pageCount) {
  let held = 0;
  let most = 0;
  const session = {
    imageEditor: {
      render: async (_, cuts) => {
        held += cuts.length;
        most = Math.max(most, held);
        return cuts;
      },
    },
    localFiles: { uriOfKept: async () => 'kept', discard: async () => (held -= 1) },
    mediaStore: { put: () => new Promise(resolve => setTimeout(resolve)) },
  };
  const journal = { isStored: () => false, noteStarted: jest.fn(), noteStored: jest.fn() };
  const { signal } = new AbortController();

  await uploadPages(session, range(pageCount).map(aPage), { journal, signal, onStatus: jest.fn() });

  expect(journal.noteStored).toHaveBeenCalledTimes(pageCount + 1);
  expect(held).toBe(0);
  return most;
}

test('fifty pages hold no more prepared files at once than ten', async () => {
  expect(await mostFilesHeld(50)).toBe(await mostFilesHeld(10));
});
