import { LIMITS } from '@meguri/domain/limits';
import { countCharacters } from '@meguri/domain/text/characters';
import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Counter } from '../../../shared/components/Counter';
import { Dialog } from '../../../shared/components/Dialog';
import { Field } from '../../../shared/components/Field';
import { IconButton } from '../../../shared/components/IconButton';
import { Input } from '../../../shared/components/Input';
import { colors, radius } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { PagePicture } from './PagePicture';
import { PickFailures } from './PickFailures';
import { usePageName } from './usePageName';
import type { PageList } from './usePages';

interface Props {
  pages: PageList;
  index: number;
  /** The dialog follows its page as that moves. Null closes it. */
  onIndexChange: (index: number | null) => void;
}

export function PageDialog({ pages, index, onIndexChange }: Props) {
  const { t } = useTranslation();
  const nameOf = usePageName();
  const page = pages.list[index];
  if (!page) {
    return null;
  }
  const close = () => onIndexChange(null);
  const moves = [
    { name: 'first', icon: ChevronFirst, to: 0 },
    { name: 'earlier', icon: ChevronLeft, to: index - 1 },
    { name: 'later', icon: ChevronRight, to: index + 1 },
    { name: 'last', icon: ChevronLast, to: pages.list.length - 1 },
  ] as const;

  return (
    <Dialog
      title={nameOf(page, index)}
      onClose={close}
      actions={<Button label={t('common.done')} onPress={close} />}
    >
      <View style={layout.row}>
        <PagePicture page={page} style={styles.picture} />
        <View style={[layout.fill, layout.stack]}>
          <Button
            variant="outlined"
            label={t('post.pages.replace')}
            onPress={() => pages.replace(page)}
            disabled={pages.picking.isPending}
          />
          <Button
            variant="plain"
            label={t('post.pages.remove')}
            onPress={() => {
              pages.remove(page);
              close();
            }}
            disabled={pages.picking.isPending}
          />
        </View>
      </View>
      <PickFailures pages={pages} />
      <View style={layout.row}>
        {moves.map(({ name, icon, to }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`post.pages.move.${name}`)}
            disabled={to === index || !pages.list[to]}
            onPress={() => {
              pages.move(page, to);
              onIndexChange(to);
            }}
            style={styles.move}
          />
        ))}
      </View>
      <Field
        label={t('post.pages.alt')}
        hint={t('post.pages.altHint')}
        aside={<Counter count={countCharacters(page.alt)} limit={LIMITS.altText} />}
      >
        <Input
          multiline
          label={t('post.pages.alt')}
          value={page.alt}
          onChangeText={alt => pages.describe(page, alt)}
          style={styles.alt}
        />
      </Field>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, aspectRatio: 3 / 4 },
  move: { flex: 1, borderRadius: radius.card, backgroundColor: colors.inset },
  alt: { minHeight: 66 },
});
