import type { Chore } from '../chores/defineChore';
import type { Server } from '../server';

export const accountChores: Chore[] = [];

export const accountFunctions: (server: Server) => object = () => ({});
