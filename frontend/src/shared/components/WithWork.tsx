import type { Work } from '@meguri/domain/work';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useWork } from '../hooks/useWork';
import { Guarded } from './Guarded';
import { Message } from './Message';
import { Pending } from './Pending';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  workId: string;
  children: (work: Work) => ReactNode;
}

/** The frame of every screen that shows a work: it loads it, guards it, or says that it is gone. */
export function WithWork({ workId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const work = useWork(workId);

  if (work.data) {
    return <Guarded>{children(work.data)}</Guarded>;
  }
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      {work.data === null ? (
        <Message icon={FileX} text={t('work.gone')} />
      ) : (
        <Pending query={work} />
      )}
    </Screen>
  );
}
