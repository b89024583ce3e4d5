import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components/Text';
import { useProfile } from '../../../shared/hooks/useProfile';

interface Props {
  /** Null for someone who has deleted their account. */
  uid: string | null;
  atMs: number;
}

/** Who, and when. */
export function Byline({ uid, atMs }: Props) {
  const { t } = useTranslation();
  return (
    <Text variant="note">
      {uid === null ? t('common.formerUser') : <Handle uid={uid} />}
      {` · ${t('moderation.moment', { date: new Date(atMs) })}`}
    </Text>
  );
}

function Handle({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const { data: profile } = useProfile(uid);
  return profile === null ? t('common.formerUser') : profile && `@${profile.handle}`;
}
