import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Push } from '../../frontend/src/shared/ports/Push';
import type { DevServer } from './devServer';
import { createRecordedPush } from './recordedPush';

export function createStandInPush(devServer: DevServer): Push {
  return createRecordedPush(devServer, createAsyncStorage('stand-in-push'));
}
