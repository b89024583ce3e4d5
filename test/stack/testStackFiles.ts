import { join, resolve } from 'node:path';

export const TEST_DATA_DIR = resolve('.local/test');
export const TEST_PORTS_FILE = join(TEST_DATA_DIR, 'ports.json');
