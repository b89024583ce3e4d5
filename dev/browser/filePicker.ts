import type { FilePicker, PickedFile } from '../../frontend/src/shared/ports/files';

function pick(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          bytes: file.size,
        })),
      );
    input.click();
  });
}

/** A browser's picker has no limit, so it may return more files than were asked for. */
export const filePicker: FilePicker = {
  pickImages: limit => pick('image/jpeg,image/png,image/webp', limit > 1),
  pickTextFile: async () => (await pick('.txt,text/plain', false))[0] ?? null,
};
