import { LIMITS } from '@meguri/domain/limits';
import { isBlobPathOf } from '@meguri/domain/workContent';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { imageMeta } from 'image-meta';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { mediaFaults } from './mediaFaults';
import { mediaFile } from './mediaFolder';
import type { StandInContext } from './standInContext';

const BLOB = '/:blobPath{[A-Za-z0-9-]+/[0-9a-f]+}';

/** The folder behind the stand-in media stores. It lists nothing, and only its owner writes a path. */
export function mediaRoutes({ dataDir, uidOf }: StandInContext) {
  return new Hono()
    .use(BLOB, mediaFaults(dataDir))
    .get(BLOB, async c => {
      const file = mediaFile(dataDir, c.req.param('blobPath'));
      if (!existsSync(file)) {
        return c.notFound();
      }
      const bytes = await readFile(file);
      return c.body(bytes, 200, {
        'Content-Type': `image/${imageMeta(bytes).type?.replace('jpg', 'jpeg') ?? '*'}`,
        'Cache-Control': 'private, max-age=31536000, immutable',
      });
    })
    .on(['PUT', 'DELETE'], BLOB, async (c, next) =>
      isBlobPathOf(await uidOf(c.req), c.req.param('blobPath')) ? next() : c.body(null, 403),
    )
    .put(BLOB, bodyLimit({ maxSize: 4 * LIMITS.imageBytes }), async c => {
      const file = mediaFile(dataDir, c.req.param('blobPath'));
      const bytes = new Uint8Array(await c.req.arrayBuffer());
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, bytes);
      return c.body(null, 204);
    })
    .delete(BLOB, async c => {
      await rm(mediaFile(dataDir, c.req.param('blobPath')), { force: true });
      return c.body(null, 204);
    });
}
