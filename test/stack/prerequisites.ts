import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK, type StackPorts } from '../../dev/addresses';

/** A problem with the machine, which one line explains better than a stack trace. */
export class SetupError extends Error {}

function requireProgram(names: string[], advice: string): string {
  const path = names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new SetupError(advice);
  }
  return path;
}

export function requireEmulatorTools(): void {
  requireProgram(['firebase'], 'The Firebase CLI is not on PATH: npm install -g firebase-tools@14');
  requireProgram(['java'], 'Java is not on PATH. The Firestore emulator needs Java 17 or newer.');
}

export function requireChromium(): string {
  return requireProgram(
    [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'],
    'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
  );
}

export async function requireFreePorts(ports: StackPorts): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop what holds it and try again.`);
    });
    await once(probe.close(), 'close');
  }
}
