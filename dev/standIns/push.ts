import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Push } from '../../frontend/src/shared/ports/Push';
import type { Choose } from './choose';
import type { DevServer } from './devServer';
import { createRecordedPush } from './recordedPush';

export const createStandInPush: (devServer: DevServer, choose?: Choose) => Push = devServer =>
  createRecordedPush(devServer, createAsyncStorage('stand-in-push'));
