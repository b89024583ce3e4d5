import type { Profile } from '@meguri/domain/user';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLocale } from '../i18n';
import type { Session } from '../ports/Ports';
import { logFailure } from '../services/notices';
import { fetchProfile, saveLocale } from '../services/profileService';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export function profileQuery(session: Session, uid: string) {
  return queryOptions({ queryKey: ['profile', uid], queryFn: () => fetchProfile(session, uid) });
}

export function useProfile(uid: string) {
  return useQuery(profileQuery(useSession(), uid));
}

/** Keeps the own profile's language in step with the app's. */
export function useProfileLocale(own: Profile | null | undefined): void {
  const session = useSession();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const { i18n } = useTranslation();
  const isBehind = Boolean(own && own.locale !== i18n.language);

  useEffect(() => {
    if (isBehind && isOnline) {
      saveLocale(session, currentLocale())
        .then(() => client.invalidateQueries(profileQuery(session, session.uid)))
        .catch(logFailure);
    }
  }, [client, session, isBehind, isOnline]);
}
