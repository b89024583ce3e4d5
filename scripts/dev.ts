import { resolve } from 'node:path';
import { DEV_PORTS } from '../dev/addresses';
import { describeTestLogins, seedSamples } from '../dev/samples/seedSamples';
import { connectAdmin } from '../test/stack/admin';
import { startStack } from '../test/stack/stack';
import { runScript } from './support/runScript';

const dataDir = resolve('.local/dev');

function printMailLinks(line: string): void {
  if (line.includes('oobCode=')) {
    console.log(line);
  }
}

runScript(async () => {
  const stack = await startStack({
    ports: DEV_PORTS,
    dataDir,
    mode: 'development',
    keepsData: true,
    onLogLine: printMailLinks,
    beforeServing: () => seedSamples({ ...connectAdmin(DEV_PORTS), dataDir }),
  });

  console.log(`\nMeguri is at http://localhost:${DEV_PORTS.app}\n\n${describeTestLogins()}\n`);
  console.log('Mail links print here. Ctrl-C stops everything and keeps the data in .local/dev.');
  await stack.stopped;
});
