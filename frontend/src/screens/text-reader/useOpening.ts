import { visibleText } from '@meguri/domain/text/tokens';
import type { Work } from '@meguri/domain/work';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { outlineQuery } from '../../shared/hooks/useWorkContent';
import { chunksNear, toBook } from './BookTransform';
import { findLandmark } from './LandmarkTransform';
import type { Bookmark, Opening } from './useBookmark';
import { useChunks } from './useChunks';

/** How far an edit may have moved a place for it still to be found. */
const SEARCHED_CHARACTERS = 10_000;

/** Finds where a reading begins, once. Until then it gives the query that it waits for. */
export function useOpening(work: Work, saved: Bookmark | undefined): Opening | UseQueryResult {
  const [opening, setOpening] = useState<Opening | null>(null);
  const outline = useQuery({ ...outlineQuery(useSession(), work), select: toBook });
  const book = outline.data;

  const isEdited = saved !== undefined && saved.revision !== work.revision;
  const isMoved = isEdited && saved.position > 0;
  const known = saved && !isEdited ? saved.chunks : [0];
  const orders = isMoved && book ? chunksNear(book, saved.position, SEARCHED_CHARACTERS) : known;
  const chunks = useChunks(work, opening ? [] : orders);

  if (opening || !book) {
    return opening ?? outline;
  }
  let position = saved?.position ?? 0;
  if (isMoved) {
    const missing = chunks.find(chunk => chunk.data === undefined);
    if (missing) {
      return missing;
    }
    const text = chunks.map(chunk => visibleText(chunk.data ?? '')).join('');
    const start = book.chunkStarts[Math.min(...orders)] ?? 0;
    position = findLandmark({ text, start }, saved) ?? Math.min(position, book.length - 1);
  }
  const found = { book, position, direction: saved?.direction ?? null };
  setOpening(found);
  return found;
}
