import type { Profile } from '@meguri/domain/user';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { FollowCount } from './FollowCount';

interface Props {
  profile: Profile;
  /** The whole bio shows unless given. */
  bioLines?: number;
}

const AVATAR_SIZE = 72;

export function ProfileHeader({ profile, bioLines }: Props) {
  return (
    <View>
      <View style={[layout.row, styles.person]}>
        <Avatar profile={profile} size={AVATAR_SIZE} />
        <View style={layout.fill}>
          <Text role="heading" variant="title">
            {profile.displayName}
          </Text>
          <Text variant="note">@{profile.handle}</Text>
        </View>
      </View>
      {profile.bio ? (
        <Text selectable={!bioLines} numberOfLines={bioLines} style={styles.bio}>
          {profile.bio}
        </Text>
      ) : null}
      <View style={styles.counts}>
        <FollowCount uid={profile.authSubject} side="followers" />
        <FollowCount uid={profile.authSubject} side="following" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { gap: space.lg },
  bio: { marginTop: space.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
