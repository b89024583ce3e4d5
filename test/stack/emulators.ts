import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK, PROJECT_ID, type StackPorts } from '../../dev/addresses';
import baseConfig from '../firebase.json';
import { offCloudEnvironment } from './admin';
import { SetupError } from './prerequisites';

export interface EmulatorOptions {
  ports: StackPorts;
  dataDir: string;
  /** Whether accounts and documents are saved on stopping and loaded on starting. */
  keepsData: boolean;
  onLogLine?: (line: string) => void;
}

/** Starts the Auth, Firestore and Functions emulators. They can be stopped before they are ready. */
export async function startEmulators({ ports, dataDir, keepsData, onLogLine }: EmulatorOptions) {
  const configFile = await writeConfig(ports);
  // The CLI finds its running suite through a file in TMPDIR, so each suite gets its own.
  const ownTmpDir = await mkdtemp(join(tmpdir(), 'meguri-'));
  const logFile = join(dataDir, 'emulators.log');
  const saved = join(dataDir, 'emulators');

  const cli = spawn(
    'firebase',
    [
      ...['emulators:start', '--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID, '--config', configFile],
      ...(keepsData ? ['--export-on-exit', saved] : []),
      ...(keepsData && existsSync(saved) ? ['--import', saved] : []),
    ],
    {
      cwd: dataDir,
      // In its own process group it gets one SIGINT, ours. A second would cut the export short.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        ...offCloudEnvironment(ports),
        FIRESTORE_EMULATOR_HOST: undefined,
        FIREBASE_AUTH_EMULATOR_HOST: undefined,
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        MEGURI_DATA_DIR: dataDir,
        NO_UPDATE_NOTIFIER: '1',
        TMPDIR: ownTmpDir,
      },
    },
  );
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  const exited = once(cli, 'exit').then(async () => {
    await rm(configFile, { force: true });
    await rm(ownTmpDir, { force: true, recursive: true });
  });
  const ready = new Promise<void>((succeed, fail) => {
    createInterface(cli.stdout).on('line', line => {
      onLogLine?.(line);
      if (line.includes('All emulators ready')) {
        succeed();
      }
    });
    cli.on('exit', () => fail(new SetupError(`The emulators did not start. See ${logFile}`)));
  });

  return {
    ready,
    exited,
    stop: () => {
      cli.kill('SIGINT');
      return exited;
    },
  };
}

/** The CLI reads ports only from a file, which must lie beside `test/firebase.json`. */
async function writeConfig({ app, firestoreWebsocket, ...emulatorPorts }: StackPorts) {
  const addresses = Object.entries(emulatorPorts).map(([name, port]): [string, object] => [
    name,
    { host: LOOPBACK, port, ...(name === 'firestore' && { websocketPort: firestoreWebsocket }) },
  ]);
  const emulators = { ...baseConfig.emulators, ...Object.fromEntries(addresses) };
  const file = resolve(`test/.firebase-${app}.json`);
  await writeFile(file, JSON.stringify({ ...baseConfig, emulators }));
  return file;
}
