import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { Pending } from '../../shared/components/Pending';
import { ListBody, Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { TopBar } from '../../shared/components/TopBar';
import { space } from '../../shared/theme';
import { layout } from '../../shared/theme/layout';
import { Balance } from './components/Balance';
import { HistoryRow } from './components/HistoryRow';
import { OpenPurchases } from './components/OpenPurchases';
import { Packs } from './components/Packs';
import { WantedWork } from './components/WantedWork';
import { useBooks } from './useBooks';

export function PointsScreen({ route, navigation }: ScreenProps<'Points'>) {
  const { t } = useTranslation();
  const { account, history } = useBooks();
  const workId = route.params?.forWorkId;

  return (
    <Screen>
      <TopBar title={t('points.title')} onBack={navigation.goBack} />
      {account.data ? (
        <ListBody>
          <PagedList
            list={history}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => <HistoryRow entry={item} />}
            header={
              <View style={styles.header}>
                <Balance account={account.data}>
                  {workId ? <WantedWork workId={workId} account={account.data} /> : null}
                </Balance>
                <OpenPurchases />
                <Packs />
                <Text role="heading" variant="heading">
                  {t('points.history.heading')}
                </Text>
              </View>
            }
            empty={<Message icon={ReceiptText} text={t('points.history.empty')} />}
            contentContainerStyle={layout.gutter}
          />
        </ListBody>
      ) : (
        <Pending query={account} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.xs },
});
