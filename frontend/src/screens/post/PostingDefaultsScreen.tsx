import type { PostingOptions } from '@meguri/domain/work';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { useChangeDeviceValue, useDeviceValue } from '../../shared/hooks/useDeviceValue';
import { showNotice } from '../../shared/services/notices';
import { DefaultsForm } from './options/DefaultsForm';
import { POSTING_DEFAULTS } from './options/postingDefaults';

export function PostingDefaultsScreen({ navigation }: ScreenProps<'PostingDefaults'>) {
  const { t } = useTranslation();
  const defaults = useDeviceValue(POSTING_DEFAULTS);
  const changeDefaults = useChangeDeviceValue(POSTING_DEFAULTS);

  function save(chosen: PostingOptions): void {
    changeDefaults(() => chosen);
    showNotice(t('post.defaults.saved'));
    navigation.goBack();
  }

  return (
    <Screen>
      <TopBar title={t('post.defaults.title')} onBack={navigation.goBack} />
      {defaults && <DefaultsForm defaults={defaults} onSave={save} />}
    </Screen>
  );
}
