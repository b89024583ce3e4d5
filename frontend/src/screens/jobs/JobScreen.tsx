import type { ScreenProps } from '../../navigation/routes';
import { WithJob } from '../../shared/components/WithJob';
import { useSession } from '../../shared/hooks/useSession';
import { OthersJob } from './components/OthersJob';
import { OwnJob } from './components/OwnJob';

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const { uid } = useSession();
  return (
    <WithJob jobId={route.params.jobId}>
      {job => (job.ownerId === uid ? <OwnJob job={job} /> : <OthersJob job={job} />)}
    </WithJob>
  );
}
