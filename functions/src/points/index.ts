import type { Server } from '../server';

export const pointFunctions: (server: Server) => object = () => ({});
