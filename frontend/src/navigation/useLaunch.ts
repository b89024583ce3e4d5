import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { restoreChosenLocale } from '../shared/i18n';
import type { Ports } from '../shared/ports/Ports';
import { watchSignedInUid } from '../shared/services/authService';
import { logFailure } from '../shared/services/notices';
import { retirePushToken } from '../shared/services/pushService';
import { forgetCache } from '../shared/services/queryCache';

interface Launch {
  uid: string | null;
  /** The link that opened the app. It waits through sign-in, and does not outlive a sign-out. */
  link: string | null;
}

/** Null until the language, the link and who is signed in are known. */
export function useLaunch(ports: Ports): Launch | null {
  const [uid, setUid] = useState<string | null>();
  const [link, setLink] = useState<string | null>(null);
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => watchSignedInUid(ports, setUid), [ports]);

  useEffect(() => {
    Promise.all([restoreChosenLocale(), Linking.getInitialURL().then(setLink)])
      .finally(() => setIsPrepared(true))
      .catch(logFailure);
    const links = Linking.addEventListener('url', ({ url }) => setLink(url));
    return () => links.remove();
  }, []);

  useEffect(() => {
    if (uid === null) {
      forgetCache().catch(logFailure);
    }
    return uid ? () => setLink(null) : undefined;
  }, [uid]);

  useEffect(() => (uid === null ? retirePushToken(ports) : undefined), [ports, uid]);

  return isPrepared && uid !== undefined ? { uid, link } : null;
}
