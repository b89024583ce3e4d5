import { read, stat } from '@dr.pogodin/react-native-fs';
import { LIMITS } from '@meguri/domain/limits';
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../shared/ports/files';
import { Failure } from '../shared/transforms/failure';
import { pathOf } from './fileSystem';
import { withTemporary } from './localFiles';
import { unlessCancelled } from './nativeError';
import { toUprightJpeg } from './resize';

const HEIF_MARK = { text: 'ftyp', position: 4 };
const CONVERSION_QUALITY = 92;

/** The systems' own pickers hand over only what is chosen, and so need no permission. */
export const filePicker: FilePicker = {
  async pickImages(limit) {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // Asks for a camera's HEIC photos as JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      throw new Failure('photoAccessDenied');
    }
    if (errorCode) {
      throw new Error(`The photo picker failed: ${errorMessage ?? errorCode}`);
    }
    const files: PickedFile[] = [];
    for (const asset of assets ?? []) {
      files.push(await describe(await convertHeif(asset), asset.fileName));
    }
    return files;
  },

  async pickTextFile() {
    const picking = pick({ type: types.plainText });
    const [document] = (await unlessCancelled(errorCodes.OPERATION_CANCELED, picking)) ?? [];
    if (!document) {
      return null;
    }
    // Android hands over the person's own document, which the app must never discard.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: 'picked.txt' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    return describe(copy.localUri, document.name);
  },
};

async function describe(uri: string, name?: string | null): Promise<PickedFile> {
  const path = pathOf(uri);
  const { size } = await stat(path);
  return { uri, name: name ?? path.slice(path.lastIndexOf('/') + 1), bytes: size };
}

/**
 * iOS can still hand over HEIC, which the library then labels as JPEG. One that has no size or too
 * many pixels is left as it is, for `inspectImage` to refuse by name.
 */
async function convertHeif({ uri = '', width = 0, height = 0 }: Asset): Promise<string> {
  const isDecodable = width > 0 && width * height <= LIMITS.imagePixels;
  if (!isDecodable || !(await isHeif(uri))) {
    return uri;
  }
  const jpeg = await withTemporary({ uri }, () =>
    toUprightJpeg(uri, Math.max(width, height), CONVERSION_QUALITY),
  );
  return jpeg.uri;
}

async function isHeif(uri: string): Promise<boolean> {
  const { text, position } = HEIF_MARK;
  return (await read(pathOf(uri), text.length, position, 'ascii')) === text;
}
