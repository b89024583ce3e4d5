import { announceWork } from './announceWork';
import { sendPushes } from './sendPushes';

export const notificationChores = [announceWork, sendPushes];
