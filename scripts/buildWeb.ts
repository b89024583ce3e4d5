import { DEV_PORTS } from '../dev/addresses';
import { loadVite, viteConfig } from '../dev/browser/viteConfig';
import { runScript } from './support/runScript';

runScript(async () => {
  const { build } = await loadVite();
  await build(viteConfig({ ports: DEV_PORTS, mode: 'production', outDir: 'dist/web' }));
  console.log('Wrote dist/web.');
});
