import type { Chore } from '../chores/defineChore';
import type { Server } from '../server';

export const moderationChores: Chore[] = [];

export const moderationFunctions: (server: Server) => object = () => ({});
