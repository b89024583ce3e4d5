import type { ScreenProps } from '../../navigation/routes';
import { WithWork } from '../../shared/components/WithWork';
import { WorkDetail } from './components/WorkDetail';
import { useLiveWork } from './useLiveWork';

export function WorkScreen({ route }: ScreenProps<'Work'>) {
  const { workId } = route.params;
  useLiveWork(workId);
  return <WithWork workId={workId}>{work => <WorkDetail key={work.id} work={work} />}</WithWork>;
}
