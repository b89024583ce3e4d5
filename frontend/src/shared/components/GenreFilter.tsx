import { GENRES, type Genre } from '@meguri/domain/genre';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Pill } from './Pill';

interface Props {
  /** Null stands for all genres. */
  genre: Genre | null;
  onChange: (genre: Genre | null) => void;
}

export function GenreFilter({ genre, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.genre')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {[null, ...GENRES].map(choice => (
          <Pill
            key={choice}
            label={choice ? t(`genres.${choice}`) : t('common.allGenres')}
            isChosen={choice === genre}
            onPress={() => onChange(choice)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg },
});
