import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const REACT_NATIVE = 'node_modules/react-native';
const HERMES_HOSTS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx', win32: 'win64' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_HOSTS[process.platform] ?? 'linux64'}-bin/hermesc`;

/** Runs a command out of view and gives its output. A failure throws with that output. */
async function run(command: string, args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args, { maxBuffer: Infinity })).stdout;
}

function runFromReactNative(script: string, args: string[]): Promise<string> {
  return run(process.execPath, [`${REACT_NATIVE}/${script}`, ...args]);
}

export function reactNative(args: string[]): Promise<string> {
  return runFromReactNative('cli.js', args);
}

export async function generateNativeCode(folder: string): Promise<void> {
  const args = ['--path', '.', '--targetPlatform', 'all', '--outputPath', folder];
  // Unforced, React Native's own generated code would go into node_modules.
  await runFromReactNative('scripts/generate-codegen-artifacts.js', [...args, '--forceOutputPath']);
}

/** Also writes the map that leads from a place in the bytecode back to the source. */
export async function compileWithHermes(script: string, bytecode: string): Promise<void> {
  const map = `${bytecode}.map`;
  await run(HERMESC, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, script]);
  await runFromReactNative('scripts/compose-source-maps.js', [`${script}.map`, map, '-o', map]);
}
