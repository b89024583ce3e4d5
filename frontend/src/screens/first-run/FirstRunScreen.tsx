import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../shared/components/Button';
import { FailureText } from '../../shared/components/ErrorText';
import { LanguageSwitch } from '../../shared/components/LanguageSwitch';
import { NameFields } from '../../shared/components/NameFields';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { useSession } from '../../shared/hooks/useSession';
import { useSignOut } from '../../shared/hooks/useSignOut';
import { openUrl } from '../../shared/services/openUrl';
import { layout } from '../../shared/theme/layout';
import { useFirstRun } from './useFirstRun';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const { operator } = useSession();
  const { control, save, submit } = useFirstRun();
  const signOut = useSignOut();

  return (
    <Screen>
      <ScrollBody>
        <View style={layout.stack}>
          <View style={layout.row}>
            <Text role="heading" variant="pageTitle" style={layout.fill}>
              {t('firstRun.title')}
            </Text>
            <LanguageSwitch />
          </View>
          <Text>{t('firstRun.intro')}</Text>
        </View>

        <Section>
          <NameFields control={control} />
        </Section>

        <View style={layout.stack}>
          <Text variant="note" centered>
            {t('firstRun.accept')}
          </Text>
          <View style={[layout.wrap, layout.centered]}>
            <Button
              variant="plain"
              label={t('firstRun.terms')}
              onPress={() => openUrl(operator.termsUrl)}
            />
            <Button
              variant="plain"
              label={t('firstRun.privacy')}
              onPress={() => openUrl(operator.privacyUrl)}
            />
          </View>
          <FailureText error={save.error} />
          <Button label={t('firstRun.start')} onPress={submit} isBusy={save.isPending} />
          <Button variant="outlined" label={t('signIn.signOut')} onPress={signOut.mutate} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
