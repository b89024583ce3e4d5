import type { Work } from '@meguri/domain/work';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLike } from '../hooks/useLike';
import { colors, radius, sizes, space } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  work: Work;
}

/** The heart with its count, for a work that is open. */
export function LikeButton({ work }: Props) {
  const { t } = useTranslation();
  const like = useLike(work.id);
  // The server counts a moment after the like is saved.
  const count = Math.max(work.likeCount, like.isOn ? 1 : 0);
  return (
    <Touchable
      role="checkbox"
      aria-checked={like.isOn}
      label={t('work.like')}
      onPress={like.toggle}
      style={[layout.row, styles.button, like.isOn && styles.liked]}
    >
      <LikeHeart isLiked={like.isOn} />
      <Text variant="strong">{t('common.number', { value: count })}</Text>
    </Touchable>
  );
}

/** The heart on a card's edge. Cards show no counts. */
export function LikeTab({ work }: Props) {
  const { t } = useTranslation();
  const like = useLike(work.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={like.isOn}
      label={t('work.likeTitled', { title: work.title })}
      onPress={like.toggle}
      style={styles.corner}
    >
      <View style={styles.tab}>
        <LikeHeart isLiked={like.isOn} />
      </View>
    </Touchable>
  );
}

function LikeHeart({ isLiked }: { isLiked: boolean }) {
  return (
    <Heart
      size={sizes.smallIcon}
      color={isLiked ? colors.accentText : colors.title}
      fill={isLiked ? colors.accentText : colors.none}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  liked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  tab: {
    padding: 7,
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colors.shade,
  },
});
