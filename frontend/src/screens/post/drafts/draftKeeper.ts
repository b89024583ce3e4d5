import { throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Session } from '../../../shared/ports/Ports';
import { showFailure } from '../../../shared/services/notices';
import type { Draft, DraftValues } from './draft';
import { saveDraft } from './DraftService';
import { isBlank } from './DraftTransform';

const SAVE_EVERY_MS = 300;

export interface OpenedDraft extends Draft {
  isSaved: boolean;
}

/** Saves a draft as it changes, one write at a time. */
export function createDraftKeeper(session: Session, draft: OpenedDraft, onSaved: () => void) {
  const inTurn = pLimit(1);
  let saved = draft.isSaved ? draft.values : null;
  let unsaved: DraftValues | null = null;

  /** Resolves once every change so far is on the device. */
  const flush = () =>
    inTurn(async () => {
      const values = unsaved;
      if (values && values !== saved && (saved || !isBlank(values))) {
        await saveDraft(session, { ...draft, values }, saved);
        saved = values;
        onSaved();
      }
    });
  const flushSoon = throttle(() => void flush().catch(showFailure), SAVE_EVERY_MS);

  return {
    flush,
    note(values: DraftValues): void {
      unsaved = values;
      flushSoon();
    },
  };
}
