import type { Ports } from '../../../shared/ports/Ports';
import { Failure } from '../../../shared/transforms/failure';
import { MAX_TEXT_FILE_BYTES, toImportedText } from './ImportTransform';

/** Null if the person cancels. */
export async function pickText({ filePicker, localFiles }: Ports): Promise<string | null> {
  const file = await filePicker.pickTextFile();
  if (!file) {
    return null;
  }
  try {
    if (file.bytes > MAX_TEXT_FILE_BYTES) {
      throw new Failure('textLength');
    }
    return toImportedText(await localFiles.read(file.uri));
  } finally {
    await localFiles.discard(file.uri);
  }
}
