import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { requireChromium } from '../test/stack/prerequisites';
import { runScript } from './support/runScript';

// These even out the two lanes. They call the most functions, which Jest has started by then.
const SPECS_AFTER_JEST = '(accountDeletion|moderation|points|unlock|work)\\.spec';

async function lanePasses(name: string, args: string[], env: object = {}): Promise<boolean> {
  const lane = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/testLane.ts', `--output=.local/playwright/${name}`, ...args],
    { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  for (const output of [lane.stdout, lane.stderr]) {
    createInterface(output).on('line', line => console.log(`${name}│ ${line}`));
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    // On SIGTERM, Vite ends the lane before its emulators have stopped.
    process.on(signal, () => lane.kill('SIGINT'));
  }
  await once(lane, 'close');
  return lane.exitCode === 0;
}

// Tests that share a database run one at a time and leave a core idle, so two stacks run at once.
runScript(async () => {
  requireChromium();
  const results = await Promise.all([
    lanePasses('1', ['--jest', '--grep', SPECS_AFTER_JEST]),
    lanePasses('2', ['--grep-invert', SPECS_AFTER_JEST], { MEGURI_TEST_DIR: '.local/test-2' }),
  ]);
  results.forEach((passed, index) => {
    console.log(passed ? `✓ Lane ${index + 1} passed.` : `✘ Lane ${index + 1} failed.`);
  });
  process.exitCode = results.every(Boolean) ? 0 : 1;
});
