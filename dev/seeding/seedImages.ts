import { planPage, planThumbnail, type Cut, type RenditionPlan } from '@meguri/domain/imagePlan';
import type { Thumbnail } from '@meguri/domain/workCalls';
import { toRendition } from '@meguri/domain/workContent';
import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { mediaFile } from '../server/mediaFolder';
import type { SeedTarget } from './target';

/** Executes one cut of the app's image plan, straight into the media folder. */
export async function seedCut(
  { dataDir }: SeedTarget,
  uid: string,
  source: Buffer,
  { region, size, quality, flattenOnWhite }: Cut,
): Promise<string> {
  const blobPath = `${uid}/${randomBytes(16).toString('hex')}`;
  await mkdir(mediaFile(dataDir, uid), { recursive: true });
  await sharp(source)
    .extract({ left: region.x, top: region.y, width: region.width, height: region.height })
    .resize({ ...size, fit: 'fill' })
    .flatten(flattenOnWhite && { background: 'white' })
    .webp({ quality, effort: 2 })
    .toFile(mediaFile(dataDir, blobPath));
  return blobPath;
}

export async function seedPage(target: SeedTarget, uid: string, source: Buffer) {
  const store = async (plan: RenditionPlan) =>
    toRendition(plan, await Promise.all(plan.cuts.map(cut => seedCut(target, uid, source, cut))));
  const { view, full } = planPage(await sharp(source).metadata());
  return { ...(await store(view)), full: full && (await store(full)) };
}

export async function seedThumbnail(
  target: SeedTarget,
  uid: string,
  source: Buffer,
): Promise<Thumbnail> {
  const blobPath = await seedCut(
    target,
    uid,
    source,
    planThumbnail(await sharp(source).metadata()),
  );
  const pixel = await sharp(mediaFile(target.dataDir, blobPath)).resize(1, 1).raw().toBuffer();
  return { blobPath, color: `#${pixel.toString('hex', 0, 3)}` };
}
