import { requireChromium } from '../test/stack/prerequisites';
import { startTestStack } from '../test/stack/testStack';
import { runScript, succeeds } from './support/runScript';

runScript(async () => {
  // Stays set if a signal ends the run.
  process.exitCode = 1;
  requireChromium();
  const stack = await startTestStack('production');
  try {
    // One at a time: the tests share the emulators, and some need the database empty.
    const results = [
      await succeeds('jest', ['--runInBand']),
      await succeeds('playwright', ['test']),
    ];
    process.exitCode = results.every(Boolean) ? 0 : 1;
  } finally {
    await stack.stop();
  }
});
