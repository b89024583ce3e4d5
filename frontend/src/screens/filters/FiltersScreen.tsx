import { SENSITIVE_MODES } from '@meguri/domain/filters';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../shared/components/Button';
import { Choices } from '../../shared/components/Choices';
import { FormInput } from '../../shared/components/FormInput';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { Text } from '../../shared/components/Text';
import { TopBar } from '../../shared/components/TopBar';
import { layout } from '../../shared/theme/layout';
import { MutedTag } from './components/MutedTag';
import { useFilters, useMuteForm } from './useFilters';

export function FiltersScreen({ navigation }: ScreenProps<'Filters'>) {
  const { t } = useTranslation();
  const { filters, choose, unmute } = useFilters();
  const muteForm = useMuteForm();

  return (
    <Screen>
      <TopBar title={t('settings.filters.title')} onBack={navigation.goBack} />
      <ScrollBody>
        <Section heading={t('settings.filters.labels')}>
          <Choices
            label={t('settings.filters.sensitive')}
            values={SENSITIVE_MODES}
            chosen={filters.sensitive}
            labelOf={mode => t(`settings.filters.modes.${mode}`)}
            onChange={sensitive => choose({ sensitive })}
          />
          <SwitchRow
            label={t('settings.filters.muteAi')}
            hint={t('settings.filters.muteAiHint')}
            isOn={filters.muteAi}
            onChange={muteAi => choose({ muteAi })}
          />
        </Section>

        <Section heading={t('settings.filters.mutedTags')}>
          <FormInput
            control={muteForm.control}
            name="tags"
            label={t('settings.filters.addTags')}
            hint={t('settings.filters.addTagsHint')}
            autoCapitalize="none"
            enterKeyHint="done"
            onSubmitEditing={muteForm.submit}
          />
          <Button
            variant="dashed"
            icon={Plus}
            label={t('settings.filters.mute')}
            onPress={muteForm.submit}
          />
          {filters.mutedTags.length > 0 && (
            <View style={layout.wrap}>
              {filters.mutedTags.map(tag => (
                <MutedTag key={tag} tag={tag} onUnmute={() => unmute(tag)} />
              ))}
            </View>
          )}
        </Section>

        <Text variant="note">{t('settings.filters.intro')}</Text>
      </ScrollBody>
    </Screen>
  );
}
