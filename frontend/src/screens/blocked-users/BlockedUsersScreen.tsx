import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { ListBody, Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { TopBar } from '../../shared/components/TopBar';
import { UnblockButton } from '../../shared/components/UnblockButton';
import { UserRow } from '../../shared/components/UserRow';
import { space } from '../../shared/theme';
import { layout } from '../../shared/theme/layout';
import { useBlockedUsers } from './useBlockedUsers';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const blocked = useBlockedUsers();
  return (
    <Screen>
      <TopBar title={t('settings.blockedUsers')} onBack={navigation.goBack} />
      <ListBody>
        <PagedList
          list={blocked}
          keyExtractor={uid => uid}
          renderItem={({ item: uid }) => (
            <View style={styles.row}>
              <UserRow uid={uid}>
                <UnblockButton key={uid} uid={uid} />
              </UserRow>
            </View>
          )}
          empty={<Message icon={Ban} text={t('safety.blocked.empty')} />}
          end={
            <Text variant="note" style={styles.row}>
              {t('safety.blocked.note')}
            </Text>
          }
          contentContainerStyle={layout.gutter}
        />
      </ListBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
});
