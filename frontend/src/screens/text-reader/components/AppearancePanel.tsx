import { TEXT_DIRECTIONS } from '@meguri/domain/genre';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type Role } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import type { TextDirection } from '../../../shared/components/prose/layout/glyphs';
import { Text } from '../../../shared/components/Text';
import { useChangeDeviceValue } from '../../../shared/hooks/useDeviceValue';
import { useFrame } from '../../../shared/hooks/useFrame';
import { sizes } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { APPEARANCE, FACES, PAPERS, SIZES, SPACINGS, type Appearance } from '../appearance';

interface Props {
  appearance: Appearance;
  direction: TextDirection;
  onDirectionChange: (direction: TextDirection) => void;
}

/** It lies in the bottom bar, so that the text above shows each change at once. */
export function AppearancePanel({ appearance, direction, onDirectionChange }: Props) {
  const { t } = useTranslation();
  const frame = useFrame();
  const changeAppearance = useChangeDeviceValue(APPEARANCE);
  const change = (part: Partial<Appearance>) => changeAppearance(all => ({ ...all, ...part }));
  const { size } = appearance;

  return (
    <ScrollView style={{ maxHeight: frame.height - 2 * sizes.topBar }}>
      <Choice
        label={t('textReader.direction')}
        values={TEXT_DIRECTIONS}
        chosen={direction}
        labelOf={value => t(`directions.${value}`)}
        onChange={onDirectionChange}
      />
      <Setting role="group" label={t('textReader.size')}>
        <IconButton
          icon={Minus}
          label={t('textReader.smaller')}
          disabled={size <= SIZES.min}
          onPress={() => change({ size: size - SIZES.step })}
        />
        <Text variant="strong">{size}</Text>
        <IconButton
          icon={Plus}
          label={t('textReader.larger')}
          disabled={size >= SIZES.max}
          onPress={() => change({ size: size + SIZES.step })}
        />
      </Setting>
      <Choice
        label={t('textReader.spacing')}
        values={SPACINGS}
        chosen={appearance.spacing}
        labelOf={value => t(`textReader.spacings.${value}`)}
        onChange={spacing => change({ spacing })}
      />
      <Choice
        label={t('textReader.face')}
        values={FACES}
        chosen={appearance.face}
        labelOf={value => t(`textReader.faces.${value}`)}
        onChange={face => change({ face })}
      />
      <Choice
        label={t('textReader.paper')}
        values={PAPERS}
        chosen={appearance.paper}
        labelOf={value => t(`textReader.papers.${value}`)}
        onChange={paper => change({ paper })}
      />
    </ScrollView>
  );
}

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ label, values, chosen, ...props }: ChoiceProps<Value>) {
  return (
    <Setting role="radiogroup" label={label}>
      {values.map(value => (
        <Pill
          key={value}
          label={props.labelOf(value)}
          isChosen={value === chosen}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Setting>
  );
}

function Setting({ role, label, children }: { role: Role; label: string; children: ReactNode }) {
  return (
    <View style={[layout.wrap, styles.setting]}>
      <Text variant="note">{label}</Text>
      <View role={role} aria-label={label} style={[layout.wrap, layout.shrink]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { justifyContent: 'space-between', rowGap: 0 },
});
