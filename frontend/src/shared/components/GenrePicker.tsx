import { GENRES, type Genre } from '@meguri/domain/genre';
import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, typography } from '../theme';
import { Field } from './Field';

interface Props {
  genre: Genre;
  onChange: (genre: Genre) => void;
}

export function GenrePicker({ genre, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Field label={t('common.genre')}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={t('common.genre')}
          selectedValue={genre}
          onValueChange={chosen => onChange(chosen)}
          dropdownIconColor={colors.secondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {GENRES.map(choice => (
            <Picker.Item key={choice} value={choice} label={t(`genres.${choice}`)} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.sm, borderRadius: radius.card, backgroundColor: colors.inset },
  picker: {
    minHeight: sizes.touch,
    borderWidth: 0,
    backgroundColor: colors.inset,
    color: colors.title,
    fontSize: typography.body.fontSize,
  },
  wheel: { height: 3 * sizes.touch, color: colors.title, fontSize: typography.title.fontSize },
});
