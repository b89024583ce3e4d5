import { maxPagesOf } from '@meguri/domain/genre';
import { LIMITS } from '@meguri/domain/limits';
import { countCharacters } from '@meguri/domain/text/characters';
import { hasVisibleText, toExcerpt } from '@meguri/domain/text/excerpt';
import { toOutline, type Outline } from '@meguri/domain/text/outline';
import type { Work } from '@meguri/domain/work';
import type { PublishRequest } from '@meguri/domain/workCalls';
import { isBlobPathOf, textChunkSchema, workPageSchema } from '@meguri/domain/workContent';
import { sum } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { refuse } from '../shared/callable';

/** What the server derives from a revision, once it has found it whole. */
type Content = Pick<Work, 'cover' | 'excerpt' | 'length'> & { outline: Outline | null };

export function describeText(parts: QueryDocumentSnapshot[], request: PublishRequest): Content {
  const chunks = parseWhole(parts, textChunkSchema, request).map(chunk => chunk.text);
  const body = chunks.join('');
  if (countCharacters(body) > LIMITS.body) {
    refuse('invalidInput', `A body has at most ${LIMITS.body} characters.`);
  }
  if (!chunks.some(hasVisibleText)) {
    refuse('incompleteWork');
  }
  const outline = toOutline(chunks);
  return {
    cover: null,
    excerpt: toExcerpt(body, request.fields.pointPrice > 0),
    length: sum(outline.chunkLengths),
    outline,
  };
}

export function describeImages(
  parts: QueryDocumentSnapshot[],
  request: PublishRequest,
  uid: string,
): Content {
  const { fields, thumbnail } = request;
  const pages = parseWhole(parts, workPageSchema, request);
  const [first] = pages;
  if (!first || !thumbnail) {
    refuse('incompleteWork');
  }
  if (pages.length > maxPagesOf(fields.genre)) {
    refuse('invalidInput', `This genre has at most ${maxPagesOf(fields.genre)} pages.`);
  }
  if (!isBlobPathOf(uid, thumbnail.blobPath)) {
    refuse('notAllowed');
  }
  return {
    cover: {
      thumbnailPath: thumbnail.blobPath,
      color: thumbnail.color,
      preview: { blobPath: first.blobPath, width: first.width, height: first.sliceHeight },
      pageHeight: first.height,
      alt: first.alt,
    },
    excerpt: null,
    length: pages.length,
    outline: null,
  };
}

function parseWhole<Part extends { order: number }>(
  snapshots: QueryDocumentSnapshot[],
  schema: z.ZodType<Part>,
  { partCount }: PublishRequest,
): Part[] {
  const parts = snapshots.map(snapshot => schema.parse(snapshot.data()));
  if (parts.length !== partCount || parts.some((part, index) => part.order !== index)) {
    refuse('incompleteWork');
  }
  return parts;
}
