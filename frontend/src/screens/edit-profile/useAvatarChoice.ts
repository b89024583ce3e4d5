import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { logFailure } from '../../shared/services/notices';
import { pickAvatar, type AvatarChoice } from './EditProfileService';

/** A new picture stays on the device until the profile is saved. */
export function useAvatarChoice() {
  const session = useSession();
  const [choice, setChoice] = useState<AvatarChoice>('kept');
  const previewUri = typeof choice === 'string' ? undefined : choice.file.uri;

  const picking = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: () => pickAvatar(session),
    onSuccess: picked => setChoice(current => picked ?? current),
  });

  useEffect(
    () => () => {
      if (previewUri) {
        session.localFiles.discard(previewUri).catch(logFailure);
      }
    },
    [session, previewUri],
  );

  function remove(): void {
    picking.reset();
    setChoice('removed');
  }

  return { choice, previewUri, picking, remove };
}
