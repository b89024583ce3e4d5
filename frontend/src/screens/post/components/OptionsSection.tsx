import { isTextGenre } from '@meguri/domain/genre';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components/Section';
import type { DraftValues } from '../drafts/draft';
import { LockedPreview } from '../options/LockedPreview';
import { OptionFields } from '../options/OptionFields';

export function OptionsSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<DraftValues>();
  const genre = useWatch({ control, name: 'genre' });
  return (
    <Section heading={t('post.headings.options')}>
      <OptionFields hasDownload={!isTextGenre(genre)} />
      <LockedPreview />
    </Section>
  );
}
