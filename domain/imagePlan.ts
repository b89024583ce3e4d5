export interface Size {
  width: number;
  height: number;
}

export interface Region extends Size {
  x: number;
  y: number;
}

/** One file to make: this region of the upright source, scaled to this size. */
export interface Cut {
  region: Region;
  size: Size;
  /** From 0 to 100. */
  quality: number;
  flattenOnWhite: boolean;
}

export interface RenditionPlan extends Size {
  sliceHeight: number;
  cuts: Cut[];
}

const THUMBNAIL: Size = { width: 360, height: 540 };
const AVATAR: Size = { width: 256, height: 256 };
const VIEW_WIDTH_PX = 1_200;
// Taller bitmaps draw black on some Android phones.
const MAX_SIDE_PX = 4_096;
const QUALITY = { thumbnail: 70, avatar: 80, view: 82, full: 88 };

export function isStrip({ width, height }: Size): boolean {
  return height > 3 * width;
}

export function planThumbnail(source: Size): Cut {
  return planCrop(source, THUMBNAIL, QUALITY.thumbnail);
}

export function planAvatar(source: Size): Cut {
  return planCrop(source, AVATAR, QUALITY.avatar);
}

/** A long strip is limited by its width alone: a cap on its height would make it unreadable. */
export function planPage(source: Size): { view: RenditionPlan; full: RenditionPlan | null } {
  const view = planRendition(source, VIEW_WIDTH_PX / source.width, QUALITY.view);
  const longSide = view.cuts.length > 1 ? source.width : Math.max(source.width, source.height);
  const full = planRendition(source, MAX_SIDE_PX / longSide, QUALITY.full);
  return { view, full: full.width > view.width ? full : null };
}

function planRendition(source: Size, maxScale: number, quality: number): RenditionPlan {
  const { width, height } = scaled(source, Math.min(1, maxScale));
  const count = Math.ceil(height / MAX_SIDE_PX);
  const sliceHeight = Math.ceil(height / count);
  const sourceRow = (row: number) => Math.round((row * source.height) / height);

  const cuts = Array.from({ length: count }, (_, index): Cut => {
    const top = index * sliceHeight;
    const bottom = Math.min(height, top + sliceHeight);
    const y = sourceRow(top);
    return {
      region: { x: 0, y, width: source.width, height: sourceRow(bottom) - y },
      size: { width, height: bottom - top },
      quality,
      flattenOnWhite: false,
    };
  });
  return { width, height, sliceHeight, cuts };
}

function planCrop(source: Size, target: Size, quality: number): Cut {
  const fit = Math.min(source.width / target.width, source.height / target.height);
  const crop = scaled(target, fit);
  return {
    region: {
      ...crop,
      x: Math.floor((source.width - crop.width) / 2),
      // A strip shows its top: its middle would give away what a buyer pays for.
      y: isStrip(source) ? 0 : Math.floor((source.height - crop.height) / 2),
    },
    size: fit > 1 ? target : crop,
    quality,
    flattenOnWhite: true,
  };
}

function scaled({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
