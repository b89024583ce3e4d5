import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from '../../test/stack/prerequisites';

/** Runs a script's work and ends the process, with one line for a problem with the machine. */
export function runScript(main: () => Promise<unknown>): void {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}

/** Runs a command in view, and tells whether it succeeded. */
export async function succeeds(command: string, args: string[]): Promise<boolean> {
  const child = spawn(command, args, { stdio: 'inherit' });
  const endChild = () => child.kill();
  process.on('exit', endChild);
  await once(child, 'exit');
  process.off('exit', endChild);
  return child.exitCode === 0;
}
