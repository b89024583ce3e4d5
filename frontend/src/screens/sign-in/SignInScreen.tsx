import { LIMITS } from '@meguri/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../shared/components/Button';
import { FailureText } from '../../shared/components/ErrorText';
import { FormInput } from '../../shared/components/FormInput';
import { LanguageSwitch } from '../../shared/components/LanguageSwitch';
import { Logo } from '../../shared/components/Logo';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { useAndroidBack } from '../../shared/hooks/useAndroidBack';
import type { Ports } from '../../shared/ports/Ports';
import { layout } from '../../shared/theme/layout';
import type { Mode } from './SignInTransform';
import { useSignIn } from './useSignIn';

export function SignInScreen({ ports }: { ports: Ports }) {
  const { t } = useTranslation();
  const { mode, attempt, form, submit, continueWith, switchTo } = useSignIn(ports);
  const isBusy = attempt.busy !== undefined;
  const otherModes: Mode[] = mode === 'signIn' ? ['signUp', 'reset'] : ['signIn'];
  useAndroidBack(mode !== 'signIn' && !isBusy, () => switchTo('signIn'));

  return (
    <Screen>
      <ScrollBody>
        <View style={[layout.stack, layout.centered]}>
          <View style={styles.language}>
            <LanguageSwitch />
          </View>
          <Logo size={72} />
          <Text role="heading" variant="pageTitle" style={styles.name}>
            Meguri
          </Text>
          <Text centered>{t('signIn.tagline')}</Text>
        </View>

        <Section heading={t(`signIn.heading.${mode}`)}>
          <FormInput
            control={form.control}
            name="email"
            label={t('signIn.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={mode === 'reset' ? submit : () => form.setFocus('password')}
          />
          {mode !== 'reset' && (
            <FormInput
              control={form.control}
              name="password"
              label={t('signIn.password')}
              hint={mode === 'signUp' ? t('signIn.passwordHint', { min: LIMITS.passwordMin }) : ''}
              secureTextEntry
              autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
              autoCapitalize="none"
              onSubmitEditing={submit}
            />
          )}
          <FailureText error={attempt.error} />
          {attempt.done === 'reset' && (
            <Text role="alert" color="success">
              {t('signIn.resetSent')}
            </Text>
          )}
          <Button
            label={t(`signIn.submit.${mode}`)}
            onPress={submit}
            isBusy={attempt.busy === mode}
            disabled={isBusy}
          />
          <View style={styles.otherModes}>
            {otherModes.map(other => (
              <Button
                key={other}
                variant="plain"
                label={t(`signIn.switchTo.${other}`)}
                onPress={() => switchTo(other)}
                disabled={isBusy}
              />
            ))}
          </View>
        </Section>

        <View style={layout.stack}>
          {ports.socialSignIn.providers.map(provider => (
            <Button
              key={provider}
              variant="outlined"
              label={t(`signIn.social.${provider}`)}
              onPress={() => continueWith(provider)}
              isBusy={attempt.busy === provider}
              disabled={isBusy}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  name: { fontSize: 32, lineHeight: 40 },
  otherModes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
