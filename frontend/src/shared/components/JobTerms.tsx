import { stateOfJob, type JobRequest } from '@meguri/domain/job';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { fromDay, today } from '../transforms/calendarDay';
import { Badge } from './Badge';
import { Text } from './Text';

/** A request's genre, and its state unless it is simply open. */
export function JobBadges({ job }: { job: JobRequest }) {
  const { t } = useTranslation();
  const state = stateOfJob(job, today());
  return (
    <View style={layout.row}>
      <Badge label={t(`genres.${job.genre}`)} />
      {state !== 'open' && <Badge label={t(`jobs.states.${state}`)} color="points" />}
    </View>
  );
}

/** A request's budget and deadline, in one line. */
export function JobTerms({ job }: { job: JobRequest }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, styles.terms]}>
      <Text variant="cardTitle" color="accentText">
        {t('common.yen', { value: job.budgetYen })}
      </Text>
      <Text variant="note">
        {t('jobs.due', { day: t('common.date', { date: fromDay(job.deadline) }) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { rowGap: 0 },
});
