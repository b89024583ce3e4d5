import type { JobRequest } from '@meguri/domain/job';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JobBadges } from '../../../shared/components/JobTerms';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/UserRow';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { fromDay } from '../../../shared/transforms/calendarDay';

export function JobDetail({ job }: { job: JobRequest }) {
  const { t } = useTranslation();
  return (
    <View style={styles.detail}>
      <View style={layout.stack}>
        <JobBadges job={job} />
        <Text role="heading" variant="title" selectable>
          {job.title}
        </Text>
      </View>
      <UserRow uid={job.ownerId} />
      <Section>
        <View style={[layout.wrap, styles.terms]}>
          <View style={styles.term}>
            <Text variant="heading">{t('jobs.budget')}</Text>
            <Text variant="title" color="accentText">
              {t('common.yen', { value: job.budgetYen })}
            </Text>
          </View>
          <View style={styles.term}>
            <Text variant="heading">{t('jobs.deadline')}</Text>
            <Text variant="title">{t('common.date', { date: fromDay(job.deadline) })}</Text>
          </View>
        </View>
        <Text variant="note">{t('jobs.payment')}</Text>
      </Section>
      {job.description ? <Text selectable>{job.description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: space.lg },
  terms: { columnGap: space.xl },
  term: { flexGrow: 1, gap: space.xs },
});
