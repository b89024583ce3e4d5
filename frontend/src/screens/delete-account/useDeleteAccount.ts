import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { i18n } from '../../shared/i18n';
import type { Session } from '../../shared/ports/Ports';
import { logFailure, showFailure, showNotice } from '../../shared/services/notices';
import {
  deleteAccount,
  fetchIsDeleted,
  fetchSignInWays,
  leaveDevice,
  signInAgain,
  type Proof,
  type Proven,
} from './DeleteAccountService';

function sayGoodbye(session: Session, isAppleGrantLeft = false): Promise<void> {
  return leaveDevice(session).then(
    () =>
      isAppleGrantLeft
        ? showNotice(i18n.t('safety.deletion.appleGrantLeft'), 'danger')
        : showNotice(i18n.t('safety.deletion.done')),
    showFailure,
  );
}

export function useDeleteAccount() {
  const session = useSession();
  const ways = useQuery({
    queryKey: ['signInWays'],
    queryFn: () => fetchSignInWays(session),
    meta: { isTransient: true },
  });
  const proof = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (given: Proof) => signInAgain(session, given),
    // The variables hold the password.
    gcTime: 0,
  });
  const deletion = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (proven: Proven) => deleteAccount(session, proven),
    onSuccess: ({ isAppleGrantLeft }) => sayGoodbye(session, isAppleGrantLeft),
  });

  function cancel(): void {
    proof.reset();
    deletion.reset();
  }
  return { ways, proof, deletion, proven: proof.data, cancel };
}

/** Finishes here a deletion whose answer was lost, or that was made on another device. */
export function useLeaveIfDeleted(hasNoProfile: boolean): void {
  const session = useSession();
  useEffect(() => {
    if (hasNoProfile) {
      fetchIsDeleted(session).then(
        isDeleted => (isDeleted ? sayGoodbye(session) : undefined),
        logFailure,
      );
    }
  }, [hasNoProfile, session]);
}
