import { zodResolver } from '@hookform/resolvers/zod';
import { typedNumber } from '@meguri/domain/fields';
import { hasUsageScope, postingOptionsSchema, type PostingOptions } from '@meguri/domain/work';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ScrollBody } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { toTypedOptions } from '../drafts/DraftTransform';
import { OptionFields } from './OptionFields';

interface Props {
  defaults: PostingOptions;
  onSave: (defaults: PostingOptions) => void;
}

const formSchema = postingOptionsSchema
  .extend({ pointPrice: typedNumber(postingOptionsSchema.shape.pointPrice) })
  .check(hasUsageScope);

export function DefaultsForm({ defaults, onSave }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toTypedOptions(defaults),
  });
  return (
    <FormProvider {...form}>
      <ScrollBody>
        <Text>{t('post.defaults.intro')}</Text>
        <Section>
          <OptionFields hasDownload />
        </Section>
        <Button label={t('common.save')} onPress={() => void form.handleSubmit(onSave)()} />
      </ScrollBody>
    </FormProvider>
  );
}
