import { readFile } from 'node:fs/promises';
import { dirname, relative, resolve } from 'node:path';
import { z } from 'zod';

const DEV_CODE = /^(dev|test|scripts)[\\/]|^(?!node_modules).*__tests__/;

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

/** Throws if the bundle that this source map describes holds anything that must not ship. */
export async function requireNoDevCode(mapFile: string): Promise<void> {
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(mapFile, 'utf8')));
  const strays = sources
    .map(source => relative('.', resolve(dirname(mapFile), source)))
    .filter(path => DEV_CODE.test(path));
  if (strays.length > 0) {
    throw new Error(`The bundle of ${mapFile} holds development code: ${strays.join(', ')}`);
  }
}
