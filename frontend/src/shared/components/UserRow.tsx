import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useProfile } from '../hooks/useProfile';
import { space } from '../theme';
import { layout } from '../theme/layout';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  uid: string;
  /** An action, at the right. */
  children?: ReactNode;
}

/** A person, leading to their profile. */
export function UserRow({ uid, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: profile } = useProfile(uid);
  const name = profile === null ? t('common.formerUser') : profile?.displayName;

  return (
    <View style={layout.row}>
      <Touchable
        role="link"
        label={name ?? t('common.loading')}
        onPress={() => navigation.push('Profile', { uid })}
        style={[layout.row, styles.person]}
      >
        <Avatar profile={profile} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="note" numberOfLines={1}>
            {profile && `@${profile.handle}`}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  person: { flex: 1, gap: space.md },
});
