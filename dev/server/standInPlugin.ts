import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import type { Connect, Plugin } from 'vite';
import { mediaRoutes } from './mediaRoutes';
import { pushRoutes } from './pushRoutes';
import type { StandInContext } from './standInContext';
import { storeRoutes } from './storeRoutes';

/** Serves the server side of the stand-ins under `/stand-ins`, beside the app. */
export function standInPlugin(context: StandInContext): Plugin {
  const routes = new Hono()
    .route('/media', mediaRoutes(context))
    .route('/store', storeRoutes(context))
    .route('/push', pushRoutes(context));
  const listener = getRequestListener(routes.fetch, { overrideGlobalObjects: false });

  const mount = ({ middlewares }: { middlewares: Connect.Server }) => {
    middlewares.use('/stand-ins', (request, response) => void listener(request, response));
  };
  return { name: 'meguri-stand-ins', configureServer: mount, configurePreviewServer: mount };
}
