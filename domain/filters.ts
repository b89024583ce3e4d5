import { z } from 'zod';
import { toSearchKey } from './text/normalize';
import type { Work } from './work';

export const SENSITIVE_MODES = ['cover', 'hide', 'show'] as const;

/** `users/{uid}/settings/filters`. */
export const filtersSchema = z.object({
  sensitive: z.enum(SENSITIVE_MODES),
  mutedTags: z.array(z.string()),
  muteAi: z.boolean(),
});
export type Filters = z.infer<typeof filtersSchema>;

export const DEFAULT_FILTERS: Filters = { sensitive: 'cover', mutedTags: [], muteAi: false };

/** Everything that decides what one person is shown. */
export interface Viewer {
  uid: string;
  filters: Filters;
  blockedIds: string[];
}

/** Filters only take works out; they never reorder. One's own works always pass. */
export function isShownTo({ uid, filters, blockedIds }: Viewer, work: Work): boolean {
  const isMuted =
    (work.sensitive && filters.sensitive === 'hide') ||
    (work.madeWithAi && filters.muteAi) ||
    filters.mutedTags.some(tag => work.tagKeys.includes(toSearchKey(tag)));
  return work.creatorId === uid || !(isMuted || blockedIds.includes(work.creatorId));
}

export function isCoveredFor({ uid, filters }: Viewer, work: Work): boolean {
  return work.sensitive && filters.sensitive !== 'show' && work.creatorId !== uid;
}
