import { once } from 'es-toolkit';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { loadVite, viteConfig } from '../../dev/browser/viteConfig';
import { createUidOf } from '../../dev/server/standInContext';
import { standInPlugin } from '../../dev/server/standInPlugin';
import { bundleFunctions } from '../../scripts/support/bundleFunctions';
import { connectAdmin } from './admin';
import { startEmulators, type EmulatorOptions } from './emulators';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';

interface StackOptions extends EmulatorOptions {
  /** The app follows edits in development; in production it is built once. */
  mode: 'development' | 'production';
  /** Runs once the emulators are ready, so that the app never answers ahead of its data. */
  beforeServing?: () => Promise<void>;
}

/** The emulators and the app. A signal stops them cleanly and ends the process. */
export async function startStack(options: StackOptions) {
  requireEmulatorTools();
  await requireFreePorts(options.ports);
  await mkdir(options.dataDir, { recursive: true });
  await bundleFunctions({
    entry: 'dev/functions/index.ts',
    outfile: 'dev/functions/lib/index.js',
    watch: options.mode === 'development',
  });

  const emulators = await startEmulators(options);
  const stop = once(emulators.stop);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stop().then(() => process.exit()));
  }
  try {
    console.log('Starting the emulators…');
    const [serveApp] = await Promise.all([prepareApp(options), emulators.ready]);
    await options.beforeServing?.();
    await serveApp();
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop, stopped: emulators.exited };
}

async function prepareApp({ ports, dataDir, mode }: StackOptions): Promise<() => Promise<unknown>> {
  const { build, createServer, mergeConfig, preview } = await loadVite();
  const uidOf = createUidOf(connectAdmin(ports).auth);
  const config = mergeConfig(viteConfig({ ports, mode, outDir: join(dataDir, 'web') }), {
    plugins: [standInPlugin({ dataDir, ports, uidOf })],
  });
  if (mode === 'development') {
    const server = await createServer(config);
    return () => server.listen();
  }
  await build(config);
  return () => preview(config);
}
