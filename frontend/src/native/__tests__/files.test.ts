import ImageResizer from '@bam.tech/react-native-image-resizer';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { anImage } from '../../../../test/support/images';
import {
  aCachedFile,
  bytesAt,
  cachedFiles,
  reactNativeFs,
} from '../../../../test/support/phone/fileSystem';
import { nativeError, onEachPlatform, runOn } from '../../../../test/support/phone/platforms';
import { filePicker } from '../filePicker';
import { gallery } from '../gallery';
import { localFiles } from '../localFiles';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../../test/support/phone/fileSystem').reactNativeFs,
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { plainText: 'text/plain' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const textAt = async uri => Buffer.from(await localFiles.read(uri)).toString();
const addressOf = bytes => `data:application/octet-stream;base64,${bytes.toString('base64')}`;

const systemVersion = jest.spyOn(Platform, 'Version', 'get');
const askPermission = jest.spyOn(PermissionsAndroid, 'request');
let saved;

beforeEach(() => {
  saved = {};
  systemVersion.mockReturnValue(29);
  askPermission.mockResolvedValue('denied');
  CameraRoll.saveAsset.mockImplementation(async uri => {
    saved[decodeURIComponent(uri.split('/').pop())] = await bytesAt(uri);
  });
});

onEachPlatform(() => {
  describe('localFiles', () => {
    test('a kept file outlives its source, and can be replaced', async () => {
      const picked = await aCachedFile('first');
      await localFiles.keep(picked, 'user/draft/page');
      await localFiles.discard(picked);
      const kept = await localFiles.uriOfKept('user/draft/page');
      expect([await textAt(kept), cachedFiles()]).toEqual(['first', []]);

      await localFiles.keep(await aCachedFile('second'), 'user/draft/page');
      expect(await textAt(kept)).toBe('second');
    });

    test('removing a folder spares its neighbour, and can be repeated', async () => {
      await localFiles.keep(await aCachedFile('one'), 'user/1/page');
      await localFiles.keep(await aCachedFile('ten'), 'user/10/page');

      await localFiles.removeKept('user/1');
      await localFiles.removeKept('user/1');

      await expect(textAt(await localFiles.uriOfKept('user/1/page'))).rejects.toThrow('ENOENT');
      expect(await textAt(await localFiles.uriOfKept('user/10/page'))).toBe('ten');
    });
  });

  describe('gallery', () => {
    test.each([
      ['jpeg', '月_1-01.jpg'],
      ['png', '月_1-01.png'],
      ['webp', '月_1-01.webp'],
    ])('saves a %s as %s, and leaves nothing behind', async (format, name) => {
      const bytes = await anImage({ format });

      await gallery.save(addressOf(bytes), '月_1-01');

      expect([saved, cachedFiles()]).toEqual([{ [name]: bytes }, []]);
    });

    test("saves a store's local copy, and leaves it in place", async () => {
      const uri = await aCachedFile(await anImage());

      await gallery.save(uri, 'page');

      expect([Object.keys(saved), cachedFiles()]).toEqual([['page.png'], [uri]]);
    });

    test.each([
      ['a removed file', 'gone', async () => ({ statusCode: 404 })],
      ['a failing server', 'unreachable', async () => ({ statusCode: 503 })],
      ['no connection', 'unreachable', () => Promise.reject(nativeError('EUNSPECIFIED'))],
      ['a transfer that breaks off', 'unreachable', job => new Promise(() => job.resumable())],
    ])('reports %s as %s', async (_, reason, answer) => {
      reactNativeFs.downloadFile.mockImplementationOnce(job => ({ promise: answer(job) }));

      await expect(gallery.save(addressOf(await anImage()), 'page')).rejects.toMatchObject({
        reason,
      });
      expect([saved, cachedFiles()]).toEqual([{}, []]);
    });
  });

  describe('filePicker', () => {
    const HEIC = Buffer.from('\0\0\0\x18ftypheic');

    test('hands over images untouched, with their names and sizes', async () => {
      const bytes = await anImage();
      const uri = await aCachedFile(bytes);
      launchImageLibrary.mockResolvedValue({
        assets: [{ uri, fileName: 'p10.png', width: 400, height: 600 }],
      });

      expect(await filePicker.pickImages(7)).toEqual([
        { uri, name: 'p10.png', bytes: bytes.length },
      ]);
      expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ selectionLimit: 7 });
    });

    test('turns a HEIC that is labelled as JPEG into a real one, at full size', async () => {
      const [uri, jpeg] = [await aCachedFile(HEIC), await aCachedFile('a JPEG')];
      launchImageLibrary.mockResolvedValue({
        assets: [{ uri, type: 'image/jpg', fileName: 'IMG_1.heic', width: 3024, height: 4032 }],
      });
      ImageResizer.createResizedImage.mockResolvedValue({ uri: jpeg });

      expect(await filePicker.pickImages(1)).toEqual([{ uri: jpeg, name: 'IMG_1.heic', bytes: 6 }]);
      expect(ImageResizer.createResizedImage.mock.lastCall.slice(0, 4)).toEqual([
        uri,
        4032,
        4032,
        'JPEG',
      ]);
      expect(cachedFiles()).toEqual([jpeg]);
    });

    test.each([0, 50_000])('leaves a HEIC of %i px a side to be refused by name', async side => {
      const uri = await aCachedFile(HEIC);
      launchImageLibrary.mockResolvedValue({
        assets: [{ uri, fileName: 'bad.heic', width: side, height: side }],
      });

      expect(await filePicker.pickImages(1)).toMatchObject([{ uri, name: 'bad.heic' }]);
    });

    test('tells cancelling from denied access and from a failure', async () => {
      launchImageLibrary
        .mockResolvedValueOnce({ didCancel: true })
        .mockResolvedValueOnce({ errorCode: 'permission' })
        .mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'Activity error' });

      expect(await filePicker.pickImages(1)).toEqual([]);
      await expect(filePicker.pickImages(1)).rejects.toMatchObject({ reason: 'photoAccessDenied' });
      await expect(filePicker.pickImages(1)).rejects.toThrow('Activity error');
    });

    test("hands over a copy of a manuscript, never the person's own document", async () => {
      const localUri = await aCachedFile('それから');
      pick.mockResolvedValue([{ uri: 'content://documents/1', name: '原稿 1.txt', size: null }]);
      keepLocalCopy
        .mockResolvedValueOnce([{ status: 'success', localUri }])
        .mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);

      expect(await filePicker.pickTextFile()).toEqual({
        uri: localUri,
        name: '原稿 1.txt',
        bytes: 12,
      });
      await expect(filePicker.pickTextFile()).rejects.toThrow('No space left');
    });

    test('gives no manuscript when the person cancels', async () => {
      pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));

      expect(await filePicker.pickTextFile()).toBeNull();
    });
  });
});

describe('saving on Android 9', () => {
  runOn('android');

  test('needs the storage permission', async () => {
    const url = addressOf(await anImage());
    systemVersion.mockReturnValue(28);
    await expect(gallery.save(url, 'denied')).rejects.toMatchObject({
      reason: 'photoAccessDenied',
    });

    askPermission.mockResolvedValue('granted');
    await gallery.save(url, 'granted');
    expect(Object.keys(saved)).toEqual(['granted.png']);
  });
});

describe('saving on iOS', () => {
  runOn('ios');

  test.each([
    ['E_PHOTO_LIBRARY_AUTH_DENIED', 'photoAccessDenied'],
    ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'photoAccessDenied'],
    ['E_UNABLE_TO_SAVE', 'E_UNABLE_TO_SAVE'],
  ])('reports %s as %s', async (code, message) => {
    CameraRoll.saveAsset.mockRejectedValue(nativeError(code));

    await expect(gallery.save(addressOf(await anImage()), 'page')).rejects.toThrow(message);
  });
});
