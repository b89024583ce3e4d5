import { directionsOf, type Genre } from '@meguri/domain/genre';
import type { WorkFields } from '@meguri/domain/work';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isJapanese } from './art/lettering';
import { gagPage, type FourPanels } from './art/manga/pages';
import type { Picture } from './art/picture';

type Options = Partial<Omit<WorkFields, 'genre' | 'tags' | 'allowDownload'>>;

/** A usage scope makes the work downloadable. */
export interface Listing extends Options {
  /** No two samples share a title. */
  title: string;
  caption: string;
  /** Separated by spaces. */
  tags: string;
  /** The title of the part before it in a series. */
  follows?: string;
  /** The titles of the works that it links to. */
  related?: string[];
}

export interface SampleWork {
  genre: Genre;
  listing: Listing;
  body?: string;
  pictures?: Picture[];
}

const CLOSE_UP = { x: 180, y: 400, width: 440, height: 660 };

export function illustration({ scene, alt, ...listing }: Listing & Picture): SampleWork {
  return { genre: 'illustration', listing, pictures: [{ scene, alt }] };
}

export function photo({ scene, alt, ...listing }: Listing & Picture): SampleWork {
  return { genre: 'photo', listing, pictures: [{ scene, alt, hasGrain: true }] };
}

/** The whole piece, then a close-up of it. */
export function craft({ scene, alt, ...listing }: Listing & Picture): SampleWork {
  const closeUp = { scene, view: CLOSE_UP, alt: (isJapanese(alt) ? '拡大。' : 'Close-up. ') + alt };
  return { genre: 'item', listing, pictures: [{ scene, alt }, closeUp] };
}

export function manga(listing: Listing, ...pictures: Picture[]): SampleWork {
  return { genre: 'manga', listing, pictures };
}

export function gagManga({
  color,
  summary,
  panels,
  ...listing
}: Listing & { color: string; summary: string; panels: FourPanels }): SampleWork {
  const direction = isJapanese(summary) ? 'rtl' : 'ltr';
  return manga({ ...listing, direction }, gagPage(listing.title, color, summary, panels));
}

export function poem({ body, ...listing }: Listing & { body: string }): SampleWork {
  return { genre: 'poem', listing, body };
}

/** `file` names the body in `texts/`. */
export function prose(genre: 'novel' | 'short_story', file: string, listing: Listing): SampleWork {
  return { genre, listing, body: readFileSync(join(__dirname, 'texts', `${file}.txt`), 'utf8') };
}

export function toWorkFields({ genre, listing }: SampleWork): WorkFields {
  const { tags, follows, related, usageScope = null, ...chosen } = listing;
  return {
    genre,
    tags: tags.split(' '),
    allowDownload: usageScope !== null,
    usageScope,
    allowShare: true,
    pointPrice: 0,
    sensitive: false,
    madeWithAi: false,
    direction: directionsOf(genre)[0],
    ...chosen,
  };
}
