import { LIMITS } from '@meguri/domain/limits';
import { USAGE_SCOPES } from '@meguri/domain/work';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../../shared/components/Choices';
import { FormInput } from '../../../shared/components/FormInput';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import type { TypedOptions } from '../drafts/draft';

interface Props {
  /** A text has nothing to download. */
  hasDownload: boolean;
}

/** The four options, in the post form and in the posting defaults. */
export function OptionFields({ hasDownload }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedOptions>();
  const download = useController({ control, name: 'allowDownload' }).field;
  const scope = useController({ control, name: 'usageScope' });
  const share = useController({ control, name: 'allowShare' }).field;

  return (
    <>
      {hasDownload && (
        <SwitchRow
          label={t('post.options.allowDownload')}
          isOn={download.value}
          onChange={download.onChange}
        />
      )}
      {hasDownload && download.value && (
        <Choices
          label={t('post.options.usageScope')}
          values={USAGE_SCOPES}
          chosen={scope.field.value}
          labelOf={value => t(`usageScopes.${value}`)}
          onChange={scope.field.onChange}
          problem={scope.fieldState.error?.message}
        />
      )}
      <SwitchRow
        label={t('post.options.allowShare')}
        hint={t('post.options.shareHint')}
        isOn={share.value}
        onChange={share.onChange}
      />
      <FormInput
        control={control}
        name="pointPrice"
        label={t('post.options.price')}
        hint={t('post.options.priceHint', { max: LIMITS.pointPrice })}
        inputMode="numeric"
      />
    </>
  );
}
