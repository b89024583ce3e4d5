import { LIMITS } from '@meguri/domain/limits';
import { REPORT_REASONS, type Target } from '@meguri/domain/report';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportForm } from '../hooks/useReportForm';
import { Button } from './Button';
import { Choices } from './Choices';
import { Dialog } from './Dialog';
import { FailureText } from './ErrorText';
import { FormInput } from './FormInput';
import { Text } from './Text';

interface Props {
  kind: Target['kind'];
  form: ReportForm;
  onClose: () => void;
}

export function ReportDialog({ kind, form: { control, send, submit }, onClose }: Props) {
  const { t } = useTranslation();
  const reason = useController({ control, name: 'reason' });
  return (
    <Dialog
      title={t(`safety.report.title.${kind}`)}
      onClose={onClose}
      actions={
        <>
          {send.isError && (
            <View style={styles.failure}>
              <FailureText error={send.error} />
            </View>
          )}
          <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('safety.report.send')} onPress={submit} isBusy={send.isPending} />
        </>
      }
    >
      <Choices
        label={t('safety.report.reason')}
        values={REPORT_REASONS}
        chosen={reason.field.value}
        labelOf={value => t(`safety.reasons.${value}`)}
        onChange={reason.field.onChange}
        problem={reason.fieldState.error?.message}
      />
      <FormInput
        control={control}
        name="note"
        label={t('safety.report.note')}
        hint={kind === 'user' ? t('safety.report.messagesArePrivate') : undefined}
        limit={LIMITS.reportNote}
        multiline
      />
      <Text variant="note">{t('safety.report.terms', { limit: LIMITS.perDay.report })}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A row of its own above the buttons: the end of the form may be scrolled out of sight.
  failure: { width: '100%' },
});
