import { zodResolver } from '@hookform/resolvers/zod';
import { problem } from '@meguri/domain/fields';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../shared/components/Button';
import { ErrorText, FailureText } from '../../../shared/components/ErrorText';
import { FormInput } from '../../../shared/components/FormInput';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import type { SocialProvider } from '../../../shared/ports/device';
import { reasonOf } from '../../../shared/transforms/failure';
import type { Proof, Proven } from '../DeleteAccountService';

interface Props {
  hasPassword: boolean;
  providers: SocialProvider[];
  proof: UseMutationResult<Proven | null, Error, Proof>;
}

const passwordSchema = z.object({ password: z.string().min(1, problem('required')) });

export function ProofForm({ hasPassword, providers, proof }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });
  const submit = () => void form.handleSubmit(given => proof.mutate(given))();
  const way = proof.variables && 'provider' in proof.variables ? proof.variables.provider : null;

  return (
    <Section heading={t('safety.deletion.proof.heading')}>
      {hasPassword && (
        <FormInput
          control={form.control}
          name="password"
          label={t('signIn.password')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={submit}
        />
      )}
      {reasonOf(proof.error) === 'wrongCredentials' ? (
        <ErrorText>
          {t(`safety.deletion.proof.${way ? 'wrongAccount' : 'wrongPassword'}`)}
        </ErrorText>
      ) : (
        <FailureText error={proof.error} />
      )}
      {hasPassword && (
        <Button
          label={t('safety.deletion.proof.next')}
          onPress={submit}
          isBusy={proof.isPending && way === null}
          disabled={proof.isPending}
        />
      )}
      {providers.map(provider => (
        <Button
          key={provider}
          variant="outlined"
          label={t(`signIn.social.${provider}`)}
          onPress={() => proof.mutate({ provider })}
          isBusy={proof.isPending && way === provider}
          disabled={proof.isPending}
        />
      ))}
      {!hasPassword && providers.length === 0 && <Text>{t('safety.deletion.proof.noWay')}</Text>}
    </Section>
  );
}
