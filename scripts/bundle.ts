import { mkdir, rm, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { checkAutolinking, checkCodegen } from './support/nativeChecks';
import { requireNoDevCode } from './support/requireNoDevCode';
import { runScript } from './support/runScript';
import { compileWithHermes, reactNative } from './support/toolchain';

const PLATFORMS = ['android', 'ios'];
const SCRATCH = '.local/bundle';

const { values } = parseArgs({ options: { 'max-workers': { type: 'string' } } });
const workers = Number(values['max-workers'] ?? availableParallelism());

/** As Gradle and Xcode bundle a release. The dev entry gets the same, and so reuses the cache. */
function bundle(platform: string, entry: string, output: string, ...more: string[]) {
  return reactNative([
    'bundle',
    ...['--platform', platform, '--entry-file', entry, '--bundle-output', output],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--max-workers', String(Math.ceil(workers / PLATFORMS.length))],
    ...more,
  ]);
}

async function buildFor(platform: string): Promise<void> {
  const folder = `dist/${platform}`;
  const script = `${folder}/index.js`;
  const bytecode = `${folder}/index.hbc`;
  await rm(folder, { force: true, recursive: true });
  await mkdir(folder, { recursive: true });

  await bundle(platform, 'frontend/index.ts', script, '--sourcemap-output', `${script}.map`);
  await requireNoDevCode(`${script}.map`);
  await compileWithHermes(script, bytecode);
  console.log(`Wrote ${bytecode}, ${((await stat(bytecode)).size / 1e6).toFixed(1)} MB.`);

  await bundle(platform, 'dev/phone/index.ts', `${SCRATCH}/dev.${platform}.js`);
  console.log(`The dev entry bundles for ${platform}.`);
}

runScript(async () => {
  await rm(SCRATCH, { force: true, recursive: true });
  await mkdir(SCRATCH, { recursive: true });
  await Promise.all([checkAutolinking(), checkCodegen(`${SCRATCH}/codegen`)]);
  // Side by side, since Hermes compiles on one core.
  const builds = PLATFORMS.map(buildFor);
  await Promise.allSettled(builds);
  await Promise.all(builds);
});
