import { useMutation, useQueryClient } from '@tanstack/react-query';
import { union, without } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { saveBlock } from '../services/blockService';
import { forgetPeople } from '../services/forgetPeople';
import { showNotice } from '../services/notices';
import { useAppNavigation } from './useAppNavigation';
import { useSession } from './useSession';
import { useViewer, viewerQuery } from './useViewer';

function useSaveBlock(uid: string) {
  const session = useSession();
  const client = useQueryClient();
  return async (isBlocked: boolean) => {
    await saveBlock(session, uid, isBlocked);
    const change = (ids: string[]) => (isBlocked ? union([uid], ids) : without(ids, uid));
    client.setQueryData(
      viewerQuery(session).queryKey,
      viewer => viewer && { ...viewer, blockedIds: change(viewer.blockedIds) },
    );
    // A person can be in any list or count.
    void client.invalidateQueries();
  };
}

/** Blocks someone from a screen that is about them, and leaves that screen. */
export function useBlock(uid: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSaveBlock(uid);
  return useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: () => save(true),
    onSuccess: () => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showNotice(t('safety.block.done'));
    },
  });
}

export function useUnblock(uid: string) {
  const { t } = useTranslation();
  const save = useSaveBlock(uid);
  return useMutation({
    mutationFn: () => save(false),
    onSuccess: () => showNotice(t('safety.blocked.undone')),
  });
}

export function useForgetBlocked(): void {
  const client = useQueryClient();
  const { blockedIds } = useViewer();
  useEffect(
    () => (blockedIds.length > 0 ? forgetPeople(client, blockedIds) : undefined),
    [client, blockedIds],
  );
}
