import type { Server } from '../server';
import { announceWork } from './announceWork';

export const notificationChores = [announceWork];

export const notificationFunctions: (server: Server) => object = () => ({});
