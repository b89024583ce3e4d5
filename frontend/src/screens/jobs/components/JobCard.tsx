import type { JobRequest } from '@meguri/domain/job';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobBadges, JobTerms } from '../../../shared/components/JobTerms';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { colors, radius, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  job: JobRequest;
  /** Its threads, which take the place of the description. */
  children?: ReactNode;
}

export function JobCard({ job, children }: Props) {
  const navigation = useAppNavigation();
  return (
    <View testID="job-card" style={styles.card}>
      <Touchable
        role="link"
        label={job.title}
        onPress={() => navigation.push('Job', { jobId: job.id })}
        style={[layout.stack, styles.summary]}
      >
        <JobBadges job={job} />
        <Text variant="strong" numberOfLines={2}>
          {job.title}
        </Text>
        {job.description && !children ? (
          <Text variant="note" numberOfLines={2}>
            {job.description}
          </Text>
        ) : null}
        <JobTerms job={job} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginVertical: space.md / 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  summary: { paddingVertical: space.lg },
});
