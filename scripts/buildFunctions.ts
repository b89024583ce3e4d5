import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { DEV_PORTS, PROJECT_ID } from '../dev/addresses';
import { dependencies, main } from '../functions/package.json';
import { offCloudEnvironment } from '../test/stack/admin';
import { bundleFunctions } from './support/bundleFunctions';
import { requireNoDevCode } from './support/requireNoDevCode';
import { runScript } from './support/runScript';

const BUNDLE = join('functions', main);

/** Loads the bundle as the cloud will: away from this repository, with only what it declares. */
async function countFunctionsWhenAlone(): Promise<number> {
  const folder = await mkdtemp(join(tmpdir(), 'meguri-functions-'));
  try {
    for (const file of ['package.json', main]) {
      await cp(join('functions', file), join(folder, file));
    }
    for (const name of Object.keys(dependencies)) {
      const link = join(folder, 'node_modules', name);
      await mkdir(dirname(link), { recursive: true });
      await symlink(resolve('node_modules', name), link, 'junction');
    }
    const env = { ...offCloudEnvironment(DEV_PORTS), GCLOUD_PROJECT: PROJECT_ID };
    const args = ['--print', 'Object.keys(require("./")).length'];
    return Number(execFileSync(process.execPath, args, { cwd: folder, env, encoding: 'utf8' }));
  } finally {
    await rm(folder, { recursive: true });
  }
}

runScript(async () => {
  await bundleFunctions({ entry: 'functions/src/index.ts', outfile: BUNDLE, watch: false });
  await requireNoDevCode(`${BUNDLE}.map`);
  const count = await countFunctionsWhenAlone();
  if (!count) {
    throw new Error(`${BUNDLE} exports no functions.`);
  }
  console.log(`Wrote ${BUNDLE}, which loads by itself with ${count} functions.`);
});
