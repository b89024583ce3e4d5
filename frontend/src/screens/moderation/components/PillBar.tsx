import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { layout } from '../../../shared/theme/layout';

interface Props<Value extends string> {
  values: readonly Value[];
  chosen: Value;
  labelOf: (value: Value) => string;
  onChange: (value: NoInfer<Value>) => void;
}

export function PillBar<Value extends string>({ values, chosen, labelOf, onChange }: Props<Value>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('moderation.show')} style={[layout.wrap, layout.gutter]}>
      {values.map(value => (
        <Pill
          key={value}
          label={labelOf(value)}
          isChosen={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
