import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { PillBar } from '../../shared/components/PillBar';
import { ListBody, Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { TopBar } from '../../shared/components/TopBar';
import { space } from '../../shared/theme';
import { PostedJobs } from './components/PostedJobs';
import { RepliedJobs } from './components/RepliedJobs';

const SIDES = ['posted', 'replied'] as const;
const LISTS = { posted: PostedJobs, replied: RepliedJobs };

export function MyJobsScreen({ navigation }: ScreenProps<'MyJobs'>) {
  const { t } = useTranslation();
  const [side, setSide] = useState<keyof typeof LISTS>('posted');
  const List = LISTS[side];

  return (
    <Screen>
      <TopBar title={t('jobs.mine.title')} onBack={navigation.goBack} />
      <ListBody>
        <PillBar
          values={SIDES}
          chosen={side}
          labelOf={choice => t(`jobs.mine.${choice}`)}
          onChange={setSide}
        />
        <List
          header={
            <Text variant="note" style={styles.note}>
              {t('jobs.payment')}
            </Text>
          }
        />
      </ListBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.sm },
});
