import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Pill } from '../../shared/components/Pill';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { TopBar } from '../../shared/components/TopBar';
import { space } from '../../shared/theme';
import { layout } from '../../shared/theme/layout';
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
      <View role="radiogroup" style={[layout.row, layout.gutter]}>
        {SIDES.map(choice => (
          <Pill
            key={choice}
            label={t(`jobs.mine.${choice}`)}
            isChosen={choice === side}
            onPress={() => setSide(choice)}
          />
        ))}
      </View>
      <List
        header={
          <Text variant="note" style={[layout.column, styles.note]}>
            {t('jobs.payment')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.sm },
});
