import type { MiddlewareHandler } from 'hono';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { z } from 'zod';

const faultsSchema = z.strictObject({
  failureRate: z.number().min(0).max(1).default(0),
  delayMs: z.number().min(0).default(0),
  /** Narrows the faults to some blob paths, such as one user's. */
  prefix: z.string().default(''),
});

export function mediaFaultsFile(dataDir: string): string {
  return join(dataDir, 'media-faults.json');
}

/** Makes both stand-in media stores slow or unreliable for as long as the faults file exists. */
export function mediaFaults(dataDir: string): MiddlewareHandler {
  const file = mediaFaultsFile(dataDir);
  return async (c, next) => {
    const faults = existsSync(file) && faultsSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
    if (!faults || !c.req.param('blobPath')?.startsWith(faults.prefix)) {
      return next();
    }
    const { signal } = c.req.raw;
    await pause(faults.delayMs);
    return signal.aborted || Math.random() < faults.failureRate ? c.body(null, 503) : next();
  };
}
