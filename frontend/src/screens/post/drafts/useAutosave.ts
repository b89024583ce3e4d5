import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { AppState } from 'react-native';
import { useSession } from '../../../shared/hooks/useSession';
import { showFailure } from '../../../shared/services/notices';
import type { DraftValues } from './draft';
import { createDraftKeeper, type OpenedDraft } from './draftKeeper';
import { draftsQuery } from './useDrafts';

/** Keeps the form on the device: while typing, when the app is put away, and on leaving. */
export function useAutosave(draft: OpenedDraft, subscribe: UseFormSubscribe<DraftValues>) {
  const session = useSession();
  const client = useQueryClient();
  const [isSaved, setIsSaved] = useState(draft.isSaved);
  const [keeper] = useState(() => createDraftKeeper(session, draft, () => setIsSaved(true)));

  useEffect(() => {
    const flush = () =>
      void keeper
        .flush()
        .then(() => client.invalidateQueries(draftsQuery(session)))
        .catch(showFailure);
    const appState = AppState.addEventListener('change', flush);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => keeper.note({ ...values }),
    });
    return () => {
      appState.remove();
      unsubscribe();
      flush();
    };
  }, [client, keeper, session, subscribe]);

  return { isSaved, flush: keeper.flush };
}
