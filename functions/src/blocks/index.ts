import type { Server } from '../server';

export const blockFunctions: (server: Server) => object = () => ({});
