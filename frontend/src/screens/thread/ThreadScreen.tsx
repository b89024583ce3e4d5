import type { JobRequest } from '@meguri/domain/job';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { Pending } from '../../shared/components/Pending';
import { TopBar } from '../../shared/components/TopBar';
import { WithJob } from '../../shared/components/WithJob';
import { useThread } from '../../shared/hooks/useJob';
import { useSession } from '../../shared/hooks/useSession';
import { Conversation } from './components/Conversation';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { jobId, creatorId } = route.params;
  const thread = useThread({ jobRequestId: jobId, creatorId });
  const mayOpen = (job: JobRequest) => uid === creatorId && uid !== job.ownerId;

  return (
    <WithJob jobId={jobId}>
      {job =>
        thread.data || mayOpen(job) ? (
          <Conversation
            key={creatorId}
            job={job}
            creatorId={creatorId}
            latest={thread.data?.latest}
          />
        ) : (
          <>
            <TopBar onBack={navigation.goBack} />
            {thread.data === null ? (
              <Message icon={MessageCircleOff} text={t('jobs.thread.gone')} />
            ) : (
              <Pending query={thread} />
            )}
          </>
        )
      }
    </WithJob>
  );
}
