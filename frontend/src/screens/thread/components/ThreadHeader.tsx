import type { JobRequest } from '@meguri/domain/job';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { JobTerms } from '../../../shared/components/JobTerms';
import { SafetyMenu } from '../../../shared/components/SafetyMenu';
import { Text } from '../../../shared/components/Text';
import { TopBar } from '../../../shared/components/TopBar';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useProfile } from '../../../shared/hooks/useProfile';
import { colors, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  job: JobRequest;
  otherId: string;
}

/** Whom the conversation is with, and what it is about. */
export function ThreadHeader({ job, otherId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: other } = useProfile(otherId);
  return (
    <>
      <TopBar
        title={other === null ? t('common.formerUser') : other?.displayName}
        onBack={navigation.goBack}
      >
        <Button
          variant="plain"
          label={t('jobs.thread.works')}
          onPress={() => navigation.push('Profile', { uid: otherId })}
        />
        <SafetyMenu target={{ kind: 'user', id: otherId }} ownerId={otherId} />
      </TopBar>
      <Touchable
        role="link"
        label={job.title}
        onPress={() => navigation.push('Job', { jobId: job.id })}
        style={[layout.row, styles.job]}
      >
        <View style={layout.fill}>
          <Text variant="cardTitle" numberOfLines={1}>
            {job.title}
          </Text>
          <JobTerms job={job} />
        </View>
        <ChevronRight size={sizes.smallIcon} color={colors.secondary} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  job: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.card },
});
