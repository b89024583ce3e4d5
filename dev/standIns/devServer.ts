import type { GetIdToken } from '../../frontend/src/shared/ports/MediaStore';
import { Failure } from '../../frontend/src/shared/transforms/failure';
import { devServerUrl, type StackPorts } from '../addresses';

/** The stand-ins' way to their server side, in `dev/server`. */
export function createDevServer(ports: StackPorts, getIdToken: GetIdToken) {
  const urlOf = (path: string) => `${devServerUrl(ports)}/stand-ins/${path}`;
  const authorization = async () => `Bearer ${await getIdToken()}`;

  /** Sends JSON as the signed-in user, and gives the JSON answer, or null for none. */
  async function send(method: string, path: string, body?: unknown): Promise<unknown> {
    const headers = { Authorization: await authorization(), 'Content-Type': 'application/json' };
    const response = await fetch(urlOf(path), {
      method,
      headers,
      body: JSON.stringify(body),
    }).catch(() => {
      throw new Failure('unreachable');
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}`);
    }
    return response.status === 204 ? null : response.json();
  }

  return { urlOf, authorization, send };
}

export type DevServer = ReturnType<typeof createDevServer>;
