import type { JobRequest } from '@meguri/domain/job';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Message } from '../../../shared/components/Message';
import { PagedList } from '../../../shared/components/PagedList';
import { Text } from '../../../shared/components/Text';
import { TopBar } from '../../../shared/components/TopBar';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { useThreads } from '../useThreads';
import { CloseButton } from './CloseButton';
import { JobDetail } from './JobDetail';
import { ThreadRow } from './ThreadRow';

export function OwnJob({ job }: { job: JobRequest }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const threads = useThreads(job.id);
  const { id: jobId, status } = job;
  const isOpen = status === 'open';

  return (
    <>
      <TopBar title={t('jobs.one')} onBack={navigation.goBack}>
        {isOpen && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('JobForm', { jobId })}
          />
        )}
      </TopBar>
      <PagedList
        list={threads}
        header={
          <View style={[layout.column, styles.header]}>
            <JobDetail job={job} />
            {isOpen ? (
              <CloseButton jobId={jobId} />
            ) : (
              <Text variant="note">{t(`jobs.noWriting.${status}`)}</Text>
            )}
            <Text role="heading" variant="heading">
              {t('jobs.replies')}
            </Text>
          </View>
        }
        keyExtractor={thread => thread.creatorId}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        empty={
          <Message icon={MessageCircle} text={t(isOpen ? 'jobs.noRepliesYet' : 'jobs.noReplies')} />
        }
        contentContainerStyle={layout.gutter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
});
