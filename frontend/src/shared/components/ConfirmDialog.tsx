import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FailureText } from './ErrorText';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  /** Shown inside, since a notice would lie behind the dialog. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props) {
  const { title, message, confirmLabel, onConfirm, onClose, isBusy, error, children } = props;
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
          <Button label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
      <FailureText error={error} />
    </Dialog>
  );
}
