import type { Server } from '../server';

export const profileFunctions: (server: Server) => object = () => ({});
