import type { StackPorts } from '../dev/addresses';
import { startTestStack } from '../test/stack/testStack';
import { findMissingIndexes } from './support/missingIndexes';
import { runScript, succeeds } from './support/runScript';

// In a run this short, Java's optimising compiler costs the Firestore emulator more than it saves.
const QUICK_JAVA = '-XX:TieredStopAtLevel=1 -XX:ReservedCodeCacheSize=128m';

async function hasEveryIndex(ports: StackPorts): Promise<boolean> {
  const missing = await findMissingIndexes(ports);
  missing.forEach(index => console.error(`✘ firestore/ lacks the index ${JSON.stringify(index)}`));
  if (missing.length === 0) {
    console.log('✓ Every query that the tests ran has its index in firestore/.');
  }
  return missing.length === 0;
}

/** Runs one lane of `npm test` on a stack of its own. All arguments but `--jest` are Playwright's. */
runScript(async () => {
  // Stays set if a signal ends the run.
  process.exitCode = 1;
  const args = process.argv.slice(2);
  const playwrightArgs = args.filter(arg => arg !== '--jest');
  process.env.JAVA_TOOL_OPTIONS = `${QUICK_JAVA} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;
  const stack = await startTestStack('production');
  // Building the app has set this to production.
  process.env.NODE_ENV = 'test';
  try {
    // One at a time: the tests share the emulators, and some need the database empty.
    const results = [
      !args.includes('--jest') || (await succeeds('jest', ['--runInBand', '--coverage'])),
      await succeeds('playwright', ['test', ...playwrightArgs]),
      await hasEveryIndex(stack.ports),
    ];
    process.exitCode = results.every(Boolean) ? 0 : 1;
  } finally {
    await stack.stop();
  }
});
