import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Input } from '../../../shared/components/Input';
import { sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  typed: string;
  onType: (text: string) => void;
  onBack: () => void;
}

export function SearchBar({ typed, onType, onBack }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);

  function clear(): void {
    onType('');
    input.current?.focus();
  }

  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
      <View style={layout.fill}>
        <Input
          ref={input}
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={typed}
          onChangeText={onType}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          style={typed !== '' && styles.besideClear}
        />
        {typed !== '' && (
          <IconButton
            icon={X}
            color="secondary"
            label={t('search.clear')}
            onPress={clear}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.topBar, gap: space.xs, paddingLeft: space.xs, paddingRight: space.lg },
  besideClear: { paddingRight: sizes.touch },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
