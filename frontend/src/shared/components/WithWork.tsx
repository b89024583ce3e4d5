import type { Work } from '@meguri/domain/work';
import Ban from 'lucide-react-native/icons/ban';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useViewer } from '../hooks/useViewer';
import { useWork } from '../hooks/useWork';
import { Guarded } from './Guarded';
import { Message } from './Message';
import { Pending } from './Pending';
import { Screen } from './Screen';
import { TopBar } from './TopBar';
import { UnblockButton } from './UnblockButton';

interface Props {
  workId: string;
  children: (work: Work) => ReactNode;
}

/** The frame of every screen that shows a work: it loads it, guards it, or says why it cannot. */
export function WithWork({ workId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { blockedIds } = useViewer();
  const query = useWork(workId);
  const work = query.data;

  if (work && !blockedIds.includes(work.creatorId)) {
    return <Guarded>{children(work)}</Guarded>;
  }
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      {work === undefined && <Pending query={query} />}
      {work === null && <Message icon={FileX} text={t('work.gone')} />}
      {work && (
        <Message icon={Ban} text={t('safety.blocked.creator')}>
          <UnblockButton uid={work.creatorId} />
        </Message>
      )}
    </Screen>
  );
}
