import type { JobRequest } from '@meguri/domain/job';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { Message } from '../../../shared/components/Message';
import { SafetyMenu } from '../../../shared/components/SafetyMenu';
import { ScrollBody } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { TopBar } from '../../../shared/components/TopBar';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useThread } from '../../../shared/hooks/useJob';
import { useViewer } from '../../../shared/hooks/useViewer';
import { useWhyNoWriting } from '../../../shared/hooks/useWhyNoWriting';
import { JobDetail } from './JobDetail';

export function OthersJob({ job }: { job: JobRequest }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { uid, blockedIds } = useViewer();
  const hasReplied = Boolean(useThread({ jobRequestId: job.id, creatorId: uid }).data);
  const whyNoReply = useWhyNoWriting(job);

  return (
    <>
      <TopBar title={t('jobs.one')} onBack={navigation.goBack}>
        <SafetyMenu target={{ kind: 'job', id: job.id }} ownerId={job.ownerId} />
      </TopBar>
      {blockedIds.includes(job.ownerId) ? (
        <Message icon={Ban} text={t('jobs.noWriting.blocked')} />
      ) : (
        <>
          <ScrollBody>
            <JobDetail job={job} />
          </ScrollBody>
          <BottomBar>
            {whyNoReply ? (
              <Text variant="note" centered>
                {whyNoReply}
              </Text>
            ) : null}
            {(hasReplied || !whyNoReply) && (
              <Button
                icon={MessageCircle}
                variant={whyNoReply ? 'outlined' : 'filled'}
                label={t(whyNoReply ? 'jobs.openThread' : 'jobs.reply')}
                onPress={() => navigation.push('Thread', { jobId: job.id, creatorId: uid })}
              />
            )}
          </BottomBar>
        </>
      )}
    </>
  );
}
