import type { Work } from '@meguri/domain/work';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { SafetyMenu } from '../../../shared/components/SafetyMenu';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useSession } from '../../../shared/hooks/useSession';
import { showFailure } from '../../../shared/services/notices';
import { linkToWork } from '../../../shared/transforms/workLink';
import { DeleteDialog } from './DeleteDialog';
import { DownloadDialog } from './DownloadDialog';

interface Props {
  work: Work;
  isOpen: boolean;
  /** The page on screen. */
  page: number;
}

/** The icons of the top bar. Each appears only where the creator allows it. */
export function WorkActions({ work, isOpen, page }: Props) {
  const { t } = useTranslation();
  const { uid, operator, shareSheet } = useSession();
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<'download' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);
  const isPublished = work.status === 'published';
  const isOwn = work.creatorId === uid;

  function share(): void {
    shareSheet.open(`${work.title}\n${linkToWork(operator, work.id)}`).catch(showFailure);
  }

  return (
    <>
      {isOpen && work.allowDownload && (
        <IconButton
          icon={Download}
          label={t('work.download.title')}
          onPress={() => setDialog('download')}
        />
      )}
      {isOpen && work.allowShare && isPublished && (
        <IconButton icon={Share2} label={t('work.share')} onPress={share} />
      )}
      {isOwn && isPublished && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.push('Post', { workId: work.id })}
        />
      )}
      {isOwn ? (
        <IconButton icon={Trash} label={t('common.delete')} onPress={() => setDialog('delete')} />
      ) : (
        <SafetyMenu target={{ kind: 'work', id: work.id }} ownerId={work.creatorId} />
      )}

      {dialog === 'download' && work.usageScope && (
        <DownloadDialog
          work={work}
          usageScope={work.usageScope}
          page={page}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && <DeleteDialog workId={work.id} onClose={closeDialog} />}
    </>
  );
}
