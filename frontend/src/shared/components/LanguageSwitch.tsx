import { LOCALES, type Locale } from '@meguri/domain/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chooseLocale } from '../i18n';
import { showFailure } from '../services/notices';
import { layout } from '../theme/layout';
import { Pill } from './Pill';

// Each in its own language, so that it can be found from the other.
const NAMES: Record<Locale, string> = { ja: '日本語', en: 'English' };

export function LanguageSwitch() {
  const { i18n } = useTranslation();
  return (
    <View role="radiogroup" style={layout.row}>
      {LOCALES.map(locale => (
        <Pill
          key={locale}
          label={NAMES[locale]}
          isChosen={i18n.language === locale}
          onPress={() => void chooseLocale(locale).catch(showFailure)}
        />
      ))}
    </View>
  );
}
