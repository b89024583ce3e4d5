import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { DEV_PORTS, LOOPBACK, type StackPorts } from '../../dev/addresses';
import { startStack } from './stack';
import { TEST_DATA_DIR, TEST_PORTS_FILE } from './testStackFiles';

/** An empty stack on free ports, which it writes down for the test runners. */
export async function startTestStack(mode: 'development' | 'production') {
  await rm(TEST_DATA_DIR, { force: true, recursive: true });
  const ports = await findFreePorts();
  const stack = await startStack({ ports, mode, dataDir: TEST_DATA_DIR, keepsData: false });
  await writeFile(TEST_PORTS_FILE, JSON.stringify(ports));
  return { ...stack, ports };
}

async function findFreePorts(): Promise<StackPorts> {
  const ports = { ...DEV_PORTS };
  // Below the range that systems hand to outgoing connections, which could take one meanwhile.
  const from = randomInt(12_000, 30_000);
  for (const name of Object.keys(ports) as (keyof StackPorts)[]) {
    ports[name] = await getPort({ host: LOOPBACK, port: portNumbers(from, from + 1_000) });
  }
  return ports;
}
