import type { JobRequest } from '@meguri/domain/job';
import { LIMITS } from '@meguri/domain/limits';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { ErrorText, FailureText } from '../../../shared/components/ErrorText';
import { FormInput } from '../../../shared/components/FormInput';
import { GenrePicker } from '../../../shared/components/GenrePicker';
import { ScrollBody } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { TopBar } from '../../../shared/components/TopBar';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useWhyNoWriting } from '../../../shared/hooks/useWhyNoWriting';
import { layout } from '../../../shared/theme/layout';
import { useJobForm } from '../useJobForm';
import { DeadlineField } from './DeadlineField';

/** Edits a request, or without one writes a new one. */
export function JobForm({ job }: { job?: JobRequest }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { control, save, isUnsaved, submit } = useJobForm(job);
  const whyNoWriting = useWhyNoWriting(job);

  return (
    <>
      <TopBar title={t(job ? 'jobs.form.edit' : 'jobs.create')} onBack={goBack} />
      <ScrollBody>
        {whyNoWriting ? <ErrorText>{whyNoWriting}</ErrorText> : null}

        <Section heading={t('jobs.form.what')}>
          <Controller
            control={control}
            name="genre"
            render={({ field }) => <GenrePicker genre={field.value} onChange={field.onChange} />}
          />
          <FormInput
            control={control}
            name="title"
            label={t('jobs.form.title')}
            limit={LIMITS.title}
          />
          <FormInput
            control={control}
            name="description"
            label={t('jobs.form.description')}
            hint={t('jobs.form.descriptionHint')}
            limit={LIMITS.jobDescription}
            multiline
            style={styles.description}
          />
        </Section>

        <Section heading={t('jobs.form.terms')}>
          <FormInput
            control={control}
            name="budgetYen"
            label={t('jobs.form.budget')}
            hint={t('jobs.form.budgetHint', LIMITS.budgetYen)}
            inputMode="numeric"
          />
          <Controller
            control={control}
            name="deadline"
            render={({ field, fieldState }) => (
              <DeadlineField
                day={field.value}
                onChange={field.onChange}
                problem={fieldState.error?.message}
              />
            )}
          />
        </Section>

        <View style={layout.stack}>
          <FailureText error={save.error} />
          <Button
            label={t(job ? 'common.save' : 'jobs.form.post')}
            onPress={submit}
            isBusy={save.isPending}
            disabled={whyNoWriting !== null}
          />
          <Text variant="note" centered>
            {t('jobs.payment')}
          </Text>
        </View>
      </ScrollBody>
      <DiscardGuard isUnsaved={isUnsaved} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { maxHeight: 260 },
});
