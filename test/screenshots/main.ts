import { parseArgs } from 'node:util';
import { runScript } from '../../scripts/support/runScript';
import { requireChromium } from '../stack/prerequisites';
import { startTestStack } from '../stack/testStack';

const { values: options } = parseArgs({ options: { only: { type: 'string' } } });

runScript(async () => {
  requireChromium();
  const stack = await startTestStack('production');
  try {
    // The tests' helpers read the stack's ports as they load.
    const { takeScreenshots } = await import('./screenshots');
    await takeScreenshots(options);
  } finally {
    await stack.stop();
  }
});
