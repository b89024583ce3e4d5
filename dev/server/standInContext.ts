import type { Auth } from 'firebase-admin/auth';
import type { HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { StackPorts } from '../addresses';

/** What the server side of a stand-in works with. */
export interface StandInContext {
  dataDir: string;
  ports: StackPorts;
  /** The user whose ID token the request bears. Anyone else gets a 401. */
  uidOf: (request: HonoRequest) => Promise<string>;
}

export function createUidOf(auth: Auth): StandInContext['uidOf'] {
  return async request => {
    const token = request.header('Authorization')?.replace('Bearer ', '') ?? '';
    try {
      return (await auth.verifyIdToken(token)).uid;
    } catch (cause) {
      throw new HTTPException(401, { cause });
    }
  };
}
