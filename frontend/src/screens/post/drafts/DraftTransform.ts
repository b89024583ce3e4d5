import { splitIntoChunks } from '@meguri/domain/text/chunks';
import type { PostingOptions, Work } from '@meguri/domain/work';
import { pick, union } from 'es-toolkit';
import type { DraftLinks, DraftPage, DraftValues, TypedOptions } from './draft';

export function toTypedOptions(options: PostingOptions): TypedOptions {
  return {
    ...pick(options, ['allowDownload', 'usageScope', 'allowShare']),
    pointPrice: String(options.pointPrice),
  };
}

export function blankValues(defaults: PostingOptions): DraftValues {
  return {
    ...toTypedOptions(defaults),
    genre: 'illustration',
    title: '',
    caption: '',
    tags: '',
    sensitive: false,
    madeWithAi: false,
    direction: 'rtl',
    pages: [],
    body: [],
    links: { previous: [], next: [], related: [] },
  };
}

interface Content {
  pages: DraftPage[];
  body: string;
  links: DraftLinks;
}

export function valuesOf(work: Work, { pages, body, links }: Content): DraftValues {
  return {
    ...toTypedOptions(work),
    ...pick(work, ['genre', 'title', 'caption', 'sensitive', 'madeWithAi', 'direction']),
    tags: work.tags.join(' '),
    pages,
    body: splitIntoChunks(body),
    links,
    neighbourIds: knownNeighbourIds({ links }),
  };
}

export function knownNeighbourIds({
  links,
  neighbourIds = [],
}: Pick<DraftValues, 'links' | 'neighbourIds'>): string[] {
  const linkedIds = [...links.previous, ...links.next].map(part => part.id);
  return union(neighbourIds, linkedIds);
}

/** Choices alone make no draft. */
export function isBlank({ title, caption, tags, body, pages }: DraftValues): boolean {
  return pages.length === 0 && [title, caption, tags, ...body].every(text => text === '');
}
