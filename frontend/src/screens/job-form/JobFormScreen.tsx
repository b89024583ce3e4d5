import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../shared/components/Screen';
import { WithJob } from '../../shared/components/WithJob';
import { JobForm } from './components/JobForm';

export function JobFormScreen({ route }: ScreenProps<'JobForm'>) {
  const jobId = route.params?.jobId;
  return jobId ? (
    <WithJob jobId={jobId}>{job => <JobForm job={job} />}</WithJob>
  ) : (
    <Screen>
      <JobForm />
    </Screen>
  );
}
