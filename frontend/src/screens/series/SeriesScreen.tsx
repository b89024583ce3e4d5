import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { ListBody, Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { WorkRow } from '../../shared/components/WorkRow';
import { layout } from '../../shared/theme/layout';
import { useSeries } from './useSeries';

export function SeriesScreen({ route, navigation }: ScreenProps<'Series'>) {
  const { t } = useTranslation();
  const parts = useSeries(route.params.seriesId);
  return (
    <Screen>
      <TopBar title={t('work.series.contents')} onBack={navigation.goBack} />
      <ListBody>
        <PagedList
          list={parts}
          keyExtractor={part => part.id}
          renderItem={({ item, index }) => (
            <WorkRow work={item} overline={t('work.series.part', { part: index + 1 })} />
          )}
          empty={<Message icon={FileX} text={t('failures.gone')} />}
          contentContainerStyle={layout.gutter}
        />
      </ListBody>
    </Screen>
  );
}
