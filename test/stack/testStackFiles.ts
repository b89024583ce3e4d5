import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { StackPorts } from '../../dev/addresses';

export const TEST_DATA_DIR = resolve(process.env.MEGURI_TEST_DIR ?? '.local/test');
export const TEST_PORTS_FILE = join(TEST_DATA_DIR, 'ports.json');

export function readTestPorts(): StackPorts {
  return JSON.parse(readFileSync(TEST_PORTS_FILE, 'utf8')) as StackPorts;
}
