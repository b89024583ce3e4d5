import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useCloseJob } from '../useJobs';

export function CloseButton({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const closing = useCloseJob(jobId);

  function stopAsking(): void {
    setIsAsking(false);
    closing.reset();
  }

  return (
    <>
      <Button variant="outlined" label={t('jobs.close.action')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('jobs.close.title')}
          message={t('jobs.close.message')}
          confirmLabel={t('jobs.close.action')}
          onConfirm={() => closing.mutate(undefined, { onSuccess: stopAsking })}
          onClose={stopAsking}
          isBusy={closing.isPending}
          error={closing.error}
        />
      )}
    </>
  );
}
