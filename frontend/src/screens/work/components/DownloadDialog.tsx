import type { UsageScope, Work } from '@meguri/domain/work';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { PhotoFailure } from '../../../shared/components/PhotoFailure';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { showNotice } from '../../../shared/services/notices';
import { useDownload } from '../useDownload';

interface Props {
  work: Work;
  usageScope: UsageScope;
  page: number;
  onClose: () => void;
}

export function DownloadDialog({ work, usageScope, page, onClose }: Props) {
  const { t } = useTranslation();
  const { download, progress } = useDownload(work);

  const save = (which: number | 'all') =>
    download.mutate(which, {
      onSuccess: () => {
        onClose();
        showNotice(t('work.download.done'));
      },
    });

  return (
    <Dialog
      title={t('work.download.title')}
      onClose={onClose}
      actions={
        <>
          <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={work.length > 1 ? t('work.download.page', { page: page + 1 }) : t('common.save')}
            onPress={() => save(page)}
            disabled={download.isPending}
          />
          {work.length > 1 && (
            <Button
              label={t('work.download.all', { total: work.length })}
              onPress={() => save('all')}
              disabled={download.isPending}
            />
          )}
        </>
      }
    >
      <Text>{t('work.download.scope')}</Text>
      <Text variant="strong" color="accentText">
        {t(`usageScopes.${usageScope}`)}
      </Text>
      {download.isPending && <ProgressBar label={t('work.download.title')} fraction={progress} />}
      <PhotoFailure error={download.error} />
    </Dialog>
  );
}
