import { LIMITS } from '@meguri/domain/limits';
import { parseTags } from '@meguri/domain/text/normalize';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { FormInput } from '../../../shared/components/FormInput';
import { Section } from '../../../shared/components/Section';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { layout } from '../../../shared/theme/layout';
import type { DraftValues } from '../drafts/draft';

export function AboutSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<DraftValues>();
  const tags = parseTags(useWatch({ control, name: 'tags' })).slice(0, LIMITS.tags);
  const sensitive = useController({ control, name: 'sensitive' }).field;
  const madeWithAi = useController({ control, name: 'madeWithAi' }).field;

  return (
    <Section heading={t('post.headings.about')}>
      <FormInput
        control={control}
        name="title"
        label={t('post.about.title')}
        limit={LIMITS.title}
      />
      <FormInput
        multiline
        control={control}
        name="caption"
        label={t('post.about.caption')}
        limit={LIMITS.caption}
      />
      <View style={layout.stack}>
        <FormInput
          control={control}
          name="tags"
          label={t('post.about.tags')}
          hint={t('post.about.tagsHint', { max: LIMITS.tags })}
          autoCapitalize="none"
        />
        {tags.length > 0 && (
          <View style={layout.wrap}>
            {tags.map(tag => (
              <Badge key={tag} color="accentText" label={`#${tag}`} />
            ))}
          </View>
        )}
      </View>
      <SwitchRow
        label={t('work.sensitive')}
        hint={t('post.about.sensitiveHint')}
        isOn={sensitive.value}
        onChange={sensitive.onChange}
      />
      <SwitchRow
        label={t('work.madeWithAi')}
        isOn={madeWithAi.value}
        onChange={madeWithAi.onChange}
      />
    </Section>
  );
}
