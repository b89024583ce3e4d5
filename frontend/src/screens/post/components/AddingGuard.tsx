import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';

/** The draft saves itself, but a picked file is not in it until it has been read. */
export function AddingGuard({ isAdding }: { isAdding: boolean }) {
  const { t } = useTranslation();
  return (
    <DiscardGuard
      isUnsaved={isAdding}
      question={{
        title: t('post.adding.title'),
        message: t('post.adding.message'),
        confirmLabel: t('post.adding.leave'),
      }}
    />
  );
}
