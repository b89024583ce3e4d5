import type { JobRequest } from '@meguri/domain/job';
import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount';
import { useViewer } from './useViewer';

/** Says why this person cannot write a request, or to someone about one. Null if they can. */
export function useWhyNoWriting(job: JobRequest | undefined, toUid?: string): string | null {
  const { t } = useTranslation();
  const { blockedIds } = useViewer();
  const account = useAccount().data;

  if (toUid && blockedIds.includes(toUid)) {
    return t('jobs.noWriting.blocked');
  }
  if (job && job.status !== 'open') {
    return t(`jobs.noWriting.${job.status}`);
  }
  return account?.suspended ? t('jobs.noWriting.suspended') : null;
}
