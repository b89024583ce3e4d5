import { build } from 'vite';
import { DEV_PORTS } from '../dev/addresses';
import { viteConfig } from '../dev/browser/viteConfig';
import { runScript } from './support/runScript';

runScript(async () => {
  await build(viteConfig({ ports: DEV_PORTS, mode: 'production', outDir: 'dist/web' }));
  console.log('Wrote dist/web.');
});
