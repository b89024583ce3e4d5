import { LIMITS } from '@meguri/domain/limits';
import type { ProfileFields } from '@meguri/domain/user';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput } from './FormInput';

/** Display name and handle, as asked at the first run and when editing a profile. */
export function NameFields({
  control,
}: {
  control: Control<ProfileFields, unknown, ProfileFields>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        control={control}
        name="displayName"
        label={t('firstRun.displayName')}
        limit={LIMITS.displayName}
        autoComplete="nickname"
      />
      <FormInput
        control={control}
        name="handle"
        label={t('firstRun.handle')}
        hint={t('firstRun.handleHint', { ...LIMITS.handle })}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
