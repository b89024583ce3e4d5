import type { JobRequest } from '@meguri/domain/job';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useJob } from '../hooks/useJob';
import { Message } from './Message';
import { Pending } from './Pending';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  jobId: string;
  children: (job: JobRequest) => ReactNode;
}

/** The ground of every screen about one request: it loads it, or says that it is gone. */
export function WithJob({ jobId, children }: Props) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const job = useJob(jobId);
  return (
    <Screen>
      {job.data ? (
        <Fragment key={jobId}>{children(job.data)}</Fragment>
      ) : (
        <TopBar onBack={goBack} />
      )}
      {job.data === null && <Message icon={BriefcaseBusiness} text={t('jobs.gone')} />}
      {job.data === undefined && <Pending query={job} />}
    </Screen>
  );
}
