import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  isUnsaved: boolean;
  /** For a loss that is not one of typed changes. */
  question?: { title: string; message: string; confirmLabel: string };
}

/** Asks before a form with unsaved changes is left, whether by button or by gesture. */
export function DiscardGuard({ isUnsaved, question }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isUnsaved, ({ data }) => setLeaving(data.action));
  if (leaving && !isUnsaved) {
    setLeaving(null);
  }

  return (
    leaving && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        {...question}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
