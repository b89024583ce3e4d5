import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { requireNoDevCode } from '../support/requireNoDevCode';

async function check(...sources) {
  await mkdir('.local/maps', { recursive: true });
  await writeFile('.local/maps/bundle.map', JSON.stringify({ sources }));
  return requireNoDevCode('.local/maps/bundle.map');
}

test("a library's own dev and test folders may ship", async () => {
  const sources = ['frontend/index.ts', 'node_modules/a/dev/b.js', 'node_modules/a/test/b.js'];

  await expect(check(...sources.map(path => resolve(path)))).resolves.toBeUndefined();
});

test.each(['dev/addresses.ts', 'test/support/images.ts', 'domain/__tests__/input.test.ts'])(
  '%s is refused, in the paths of Metro and of esbuild',
  async path => {
    await expect(check(resolve(path))).rejects.toThrow(path);
    await expect(check(`../../${path}`)).rejects.toThrow(path);
  },
);
