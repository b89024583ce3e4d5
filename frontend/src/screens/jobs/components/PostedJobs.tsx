import type { JobRequest } from '@meguri/domain/job';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { PagedList } from '../../../shared/components/PagedList';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { layout } from '../../../shared/theme/layout';
import { useOwnJobs } from '../useJobs';
import { useThreads } from '../useThreads';
import { JobCard } from './JobCard';
import { NoJobs } from './NoJobs';
import { ThreadRow } from './ThreadRow';

const THREADS_ON_CARD = 3;

export function PostedJobs({ header }: { header: ReactElement }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useOwnJobs()}
      header={header}
      keyExtractor={job => job.id}
      renderItem={({ item }) => <PostedJob job={item} />}
      empty={<NoJobs text={t('jobs.mine.nonePosted')} />}
      contentContainerStyle={layout.gutter}
    />
  );
}

function PostedJob({ job }: { job: JobRequest }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { items = [], hasMore, error } = useThreads(job.id);
  const mayHaveMore = items.length > THREADS_ON_CARD || hasMore || Boolean(error);
  return (
    <JobCard job={job}>
      {items.slice(0, THREADS_ON_CARD).map(thread => (
        <ThreadRow key={thread.creatorId} thread={thread} />
      ))}
      {mayHaveMore && (
        <Button
          variant="plain"
          label={t('jobs.allReplies')}
          onPress={() => navigation.push('Job', { jobId: job.id })}
        />
      )}
    </JobCard>
  );
}
