import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { FollowButton } from '../../shared/components/FollowButton';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { UserRow } from '../../shared/components/UserRow';
import { space } from '../../shared/theme';
import { layout } from '../../shared/theme/layout';
import { useFollows } from './useFollows';

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>) {
  const { t } = useTranslation();
  const { side } = route.params;
  const people = useFollows(route.params);
  return (
    <Screen>
      <TopBar title={t(`profile.${side}.title`)} onBack={navigation.goBack} />
      <PagedList
        list={people}
        keyExtractor={uid => uid}
        renderItem={({ item: uid }) => (
          <View style={[layout.column, layout.gutter, styles.row]}>
            <UserRow uid={uid}>
              <FollowButton uid={uid} />
            </UserRow>
          </View>
        )}
        empty={<Message icon={UsersRound} text={t(`profile.${side}.empty`)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
});
