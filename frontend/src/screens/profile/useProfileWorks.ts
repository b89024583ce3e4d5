import type { Genre } from '@meguri/domain/genre';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { followKeys } from '../../shared/hooks/useFollow';
import { profileQuery } from '../../shared/hooks/useProfile';
import { useSession } from '../../shared/hooks/useSession';
import { useWorksBy } from '../../shared/hooks/useWorkLists';

/** A person's works by genre. Refreshing them refreshes the profile above them too. */
export function useProfileWorks(uid: string) {
  const session = useSession();
  const client = useQueryClient();
  const [genre, setGenre] = useState<Genre | null>(null);
  const works = useWorksBy(uid, genre);

  // The own profile is a tab, which stays mounted while followers come and go.
  useFocusEffect(
    useCallback(() => {
      const staleFollows = { queryKey: followKeys.of(uid), type: 'active', stale: true } as const;
      void client.refetchQueries(staleFollows, { cancelRefetch: false });
    }, [client, uid]),
  );

  const refresh = () =>
    Promise.all([
      works.refresh(),
      client.invalidateQueries(profileQuery(session, uid)),
      client.invalidateQueries({ queryKey: followKeys.of(uid) }),
    ]);
  return { works: { ...works, refresh }, genre, setGenre };
}
