import type { Server } from '../server';

export const threadFunctions: (server: Server) => object = () => ({});
