import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useAccount } from '../../shared/hooks/useAccount';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { showFailure } from '../../shared/services/notices';
import type { DraftValues } from './drafts/draft';
import type { OpenedDraft } from './drafts/draftKeeper';
import { knownNeighbourIds } from './drafts/DraftTransform';
import { useAutosave } from './drafts/useAutosave';
import { PICKING_KEY } from './pages/usePages';
import { postFormSchema } from './PostTransform';
import { usePublish } from './publishing/usePublish';
import { useShowWork } from './publishing/useShowWork';

export function usePost(draft: OpenedDraft, onInvalid: (errors: FieldErrors<DraftValues>) => void) {
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(postFormSchema), defaultValues: draft.values });
  const { isSaved, flush } = useAutosave(draft, form.subscribe);
  const publishing = usePublish(draft.id);
  useShowWork(draft.id, publishing.isDone);

  // With its id in the route, a restored screen comes back to this draft.
  useEffect(() => {
    if (isSaved) {
      navigation.setParams({ workId: draft.id });
    }
  }, [draft.id, isSaved, navigation]);

  const submit = form.handleSubmit(async fields => {
    form.setValue('neighbourIds', knownNeighbourIds(form.getValues()));
    // A device too full for the draft is no reason not to publish.
    await flush().catch(showFailure);
    publishing.start({ draft: { ...draft, values: form.getValues() }, fields });
  }, onInvalid);

  return {
    form,
    isSaved,
    publishing,
    isOnline: useIsOnline(),
    isSuspended: useAccount().data?.suspended ?? false,
    isPicking: useIsMutating({ mutationKey: PICKING_KEY }) > 0,
    submit: () => void submit(),
  };
}
