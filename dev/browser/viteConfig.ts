import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';
import { LOOPBACK, type StackPorts } from '../addresses';

// Libraries keep their browser code in .web files, and some ship JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** tsx would rewrite a plain import, and Vite copies its own source text into what it builds. */
export const loadVite = () => import('vite');

interface Options {
  ports: StackPorts;
  mode: 'development' | 'production';
  outDir: string;
}

export function viteConfig({ ports, mode, outDir }: Options): InlineConfig {
  const server = { host: LOOPBACK, port: ports.app, strictPort: true };
  return {
    configFile: false,
    root: resolve('dev/browser'),
    cacheDir: resolve('.local/vite'),
    mode,
    logLevel: 'error',
    plugins: [react()],
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
      STACK_PORTS: JSON.stringify(ports),
    },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: { outDir: resolve(outDir), emptyOutDir: true, rolldownOptions: { moduleTypes } },
    server,
    // A phone has its script at hand, so a second start should not ask for it again.
    preview: { ...server, headers: { 'Cache-Control': 'max-age=3600' } },
  };
}
