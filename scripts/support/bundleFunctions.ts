import { context } from 'esbuild';

interface Options {
  entry: string;
  outfile: string;
  watch: boolean;
}

/** Deploying uploads one folder, so everything but the Firebase SDKs is bundled into it. */
export async function bundleFunctions({ entry, outfile, watch }: Options): Promise<void> {
  const bundler = await context({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
  });
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
}
