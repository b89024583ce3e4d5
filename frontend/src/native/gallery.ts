import { CachesDirectoryPath, moveFile } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Gallery } from '../shared/ports/files';
import { Failure } from '../shared/transforms/failure';
import { describeImage } from '../shared/transforms/imageBytes';
import { copyTo, removePath, uriOf } from './fileSystem';
import { localFiles } from './localFiles';
import { codeOf } from './nativeError';

const ANDROID_10 = 29;
const DENIED_ON_IOS = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];
const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' };

export const gallery: Gallery = {
  async save(url, name) {
    await askForStorageOnOldAndroid();
    const folder = `${CachesDirectoryPath}/saving-${Date.now()}`;
    try {
      const download = `${folder}/download`;
      await copyTo(download, url);
      // Both galleries go by the file's name, and a blob's address does not tell its type.
      const { mimeType } = describeImage(await localFiles.read(uriOf(download)));
      const named = `${folder}/${name}.${EXTENSIONS[mimeType]}`;
      await moveFile(download, named);
      await CameraRoll.saveAsset(uriOf(named), { type: 'photo' });
    } catch (error) {
      throw DENIED_ON_IOS.includes(codeOf(error)) ? new Failure('photoAccessDenied') : error;
    } finally {
      await removePath(folder);
    }
  },
};

async function askForStorageOnOldAndroid(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_10) {
    const answer = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    if (answer !== 'granted') {
      throw new Failure('photoAccessDenied');
    }
  }
}
