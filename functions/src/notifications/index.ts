import type { Server } from '../server';
import { announceWork } from './announceWork';
import { sendPushes } from './sendPushes';

export const notificationChores = [announceWork, sendPushes];

export const notificationFunctions: (server: Server) => object = () => ({});
