import { localeSchema } from '@meguri/domain/user';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { pushPermissionQuery } from '../../shared/hooks/usePushPermission';
import { useSession } from '../../shared/hooks/useSession';
import { logFailure } from '../../shared/services/notices';
import { registerDevice } from '../../shared/services/pushService';
import { parsePayload } from './NotificationsTransform';
import { useOpenNotification } from './useNotificationActions';

/** Keeps this device registered for pushes, and opens the ones that are tapped. */
export function usePush(): void {
  useDeviceRegistration();
  usePushTaps();
}

function useDeviceRegistration(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const locale = localeSchema.parse(useTranslation().i18n.language);
  const { data: permission, refetch } = useQuery(pushPermissionQuery(session));

  // The person may come back from the system settings with another answer.
  useEffect(() => {
    const appState = AppState.addEventListener('change', () => void refetch());
    return () => appState.remove();
  }, [refetch]);

  useEffect(() => {
    const { push } = session;
    if (!push || permission !== 'granted' || !isOnline) {
      return undefined;
    }
    const register = () => void registerDevice(session, push, locale).catch(logFailure);
    register();
    return push.onTokenChange(register);
  }, [session, permission, isOnline, locale]);
}

function usePushTaps(): void {
  const { push, uid } = useSession();
  const open = useOpenNotification();
  useEffect(
    () =>
      push?.onTap(payload => {
        const notification = parsePayload(payload);
        // The tray may still hold a push for whoever was signed in before.
        if (notification?.userId === uid) {
          open(notification);
        }
      }),
    [push, uid, open],
  );
}
