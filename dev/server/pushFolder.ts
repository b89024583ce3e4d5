import { randomUUID } from 'node:crypto';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { PushPermission } from '../../frontend/src/shared/ports/Push';
import type { PushMessage } from '../../functions/src/ports/PushSender';

const TOKEN = /^[0-9a-f-]{36}$/;

/** What the stand-in push service knows. The dev server and the functions share it through files. */
export function pushFolder(dataDir: string) {
  const folder = join(dataDir, 'push');
  const tokens = join(folder, 'tokens');
  const isLive = (token: string) => TOKEN.test(token) && existsSync(join(tokens, token));

  return {
    permissions: journal<{ uid: string; answer: PushPermission }>(folder, 'permissions.jsonl'),
    deliveries: journal<PushMessage>(folder, 'deliveries.jsonl'),
    isLive,

    issueToken(): string {
      const token = randomUUID();
      mkdirSync(tokens, { recursive: true });
      writeFileSync(join(tokens, token), '');
      return token;
    },

    deleteToken(token: string): void {
      if (isLive(token)) {
        rmSync(join(tokens, token));
      }
    },
  };
}

function journal<Entry>(folder: string, name: string) {
  const file = join(folder, name);
  return {
    add(entries: Entry[]): void {
      mkdirSync(folder, { recursive: true });
      appendFileSync(file, entries.map(entry => `${JSON.stringify(entry)}\n`).join(''));
    },
    read(): Entry[] {
      const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
      // What follows the last line end is nothing, or an entry that is still being written.
      return lines.slice(0, -1).map(line => JSON.parse(line) as Entry);
    },
  };
}
