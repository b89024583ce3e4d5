import type { Thread } from '@meguri/domain/job';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Message } from '../../../shared/components/Message';
import { PagedList } from '../../../shared/components/PagedList';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useJob } from '../../../shared/hooks/useJob';
import { layout } from '../../../shared/theme/layout';
import { useThreads } from '../useThreads';
import { JobCard } from './JobCard';
import { ThreadRow } from './ThreadRow';

export function RepliedJobs({ header }: { header: ReactElement }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      list={useThreads(null)}
      header={header}
      keyExtractor={thread => thread.jobRequestId}
      renderItem={({ item }) => <RepliedJob thread={item} />}
      empty={
        <Message icon={MessageCircle} text={t('jobs.mine.noneReplied')}>
          <Button
            label={t('jobs.mine.browse')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })}
          />
        </Message>
      }
      contentContainerStyle={layout.gutter}
    />
  );
}

function RepliedJob({ thread }: { thread: Thread }) {
  const { data: job } = useJob(thread.jobRequestId);
  const row = <ThreadRow thread={thread} />;
  if (job === null) {
    return null;
  }
  return job ? <JobCard job={job}>{row}</JobCard> : row;
}
