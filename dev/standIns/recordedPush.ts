import { noop } from 'es-toolkit';
import { z } from 'zod';
import type { Push } from '../../frontend/src/shared/ports/Push';
import { Failure } from '../../frontend/src/shared/transforms/failure';
import type { DevServer } from './devServer';

/** Holds what a phone's system would remember: the permission and the token. */
interface DeviceMemory {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const TAP_POLL_MS = 1_000;
const permissionSchema = z.enum(['granted', 'denied', 'undecided']);

/** Push with no screen: the dev server answers the permission question, and taps on request. */
export function createRecordedPush(devServer: DevServer, memory: DeviceMemory): Push {
  // A token belongs to the device, so these requests work with nobody signed in.
  async function request(method: string, path: string): Promise<unknown> {
    const response = await fetch(devServer.urlOf(`push/${path}`), { method }).catch(() => {
      throw new Failure('unreachable');
    });
    return response.json();
  }

  async function getPermission() {
    return permissionSchema.parse((await memory.getItem('permission')) ?? 'undecided');
  }

  async function collectTap(listener: (payload: string) => void): Promise<void> {
    const token = await memory.getItem('token');
    const payload = token === null ? null : await request('DELETE', `tokens/${token}/tap`);
    if (typeof payload === 'string') {
      listener(payload);
    }
  }

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'undecided') {
        const answer = await devServer.send('POST', 'push/permission');
        await memory.setItem('permission', permissionSchema.parse(answer));
      }
      return getPermission();
    },

    async getToken() {
      const token =
        (await memory.getItem('token')) ?? z.string().parse(await request('POST', 'tokens'));
      await memory.setItem('token', token);
      return token;
    },

    async deleteToken() {
      const token = await memory.getItem('token');
      if (token !== null) {
        await request('DELETE', `tokens/${token}`);
        await memory.removeItem('token');
      }
    },

    // This service never replaces a token by itself.
    onTokenChange: () => noop,

    onTap(listener) {
      // A poll that fails is made up for by the next one.
      const poll = () => void collectTap(listener).catch(noop);
      const timer = setInterval(poll, TAP_POLL_MS);
      poll();
      return () => clearInterval(timer);
    },
  };
}
