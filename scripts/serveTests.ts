import { devServerUrl } from '../dev/addresses';
import { startTestStack } from '../test/stack/testStack';
import { runScript } from './support/runScript';

runScript(async () => {
  const stack = await startTestStack('development');
  console.log(`The test stack is at ${devServerUrl(stack.ports)}, and follows your edits.`);
  console.log('Run `npx jest <name>` or `npx playwright test <name>` against it.');
  await stack.stopped;
});
