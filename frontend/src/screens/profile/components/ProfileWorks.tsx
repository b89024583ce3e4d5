import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { GenreFilter } from '../../../shared/components/GenreFilter';
import { Message } from '../../../shared/components/Message';
import { WorkGrid } from '../../../shared/components/WorkGrid';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { useProfileWorks } from '../useProfileWorks';

interface Props {
  uid: string;
  /** Shown if the person has no works at all. */
  empty: ReactElement;
  /** Stands above the works, and scrolls away with them. */
  children: ReactNode;
}

export function ProfileWorks({ uid, empty, children }: Props) {
  const { t } = useTranslation();
  const { works, genre, setGenre } = useProfileWorks(uid);
  const emptyGenre = (
    <Message icon={Shapes} text={t('profile.noWorks.inGenre')}>
      <Button
        variant="outlined"
        label={t('profile.noWorks.showAll')}
        onPress={() => setGenre(null)}
      />
    </Message>
  );

  return (
    <WorkGrid
      list={works}
      header={
        <View style={layout.stack}>
          <View style={[layout.gutter, styles.about]}>{children}</View>
          <GenreFilter genre={genre} onChange={setGenre} />
        </View>
      }
      empty={genre ? emptyGenre : empty}
    />
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs },
});
