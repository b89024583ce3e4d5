import { useTranslation } from 'react-i18next';
import { useFollow } from '../hooks/useFollow';
import { useSession } from '../hooks/useSession';
import { Button } from './Button';

interface Props {
  uid: string;
}

/** Shows nothing for oneself. */
export function FollowButton({ uid }: Props) {
  return uid === useSession().uid ? null : <FollowToggle uid={uid} />;
}

function FollowToggle({ uid }: Props) {
  const { t } = useTranslation();
  const follow = useFollow(uid);
  return (
    <Button
      variant={follow.isOn ? 'outlined' : 'filled'}
      label={t(follow.isOn ? 'common.following' : 'common.follow')}
      onPress={follow.toggle}
    />
  );
}
