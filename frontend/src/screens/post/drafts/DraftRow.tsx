import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { DraftHead } from './draft';
import { useDiscardDraft } from './useDrafts';

interface Props {
  draft: DraftHead;
  onOpen: () => void;
}

export function DraftRow({ draft, onOpen }: Props) {
  const { t } = useTranslation();
  const discard = useDiscardDraft();
  const [isAsking, setIsAsking] = useState(false);
  const title = draft.values.title.trim() || t('post.drafts.untitled');

  return (
    <View style={[layout.row, styles.row]}>
      <Touchable role="link" label={title} onPress={onOpen} style={styles.about}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <View style={layout.wrap}>
          <Badge label={t(`genres.${draft.values.genre}`)} />
          {draft.isEdit && <Badge color="points" label={t('post.drafts.edit')} />}
          <Text variant="note">{t('common.date', { date: new Date(draft.savedAtMs) })}</Text>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        color="secondary"
        label={t('post.drafts.discardTitled', { title })}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('post.drafts.discardQuestion')}
          message={t(draft.isEdit ? 'post.drafts.discardEditNote' : 'post.drafts.discardNote')}
          confirmLabel={t('post.drafts.discard')}
          onConfirm={() => discard.mutate(draft.id, { onSuccess: () => setIsAsking(false) })}
          onClose={() => setIsAsking(false)}
          isBusy={discard.isPending}
          error={discard.error}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.inset },
  about: { flex: 1, gap: space.xs, paddingVertical: space.md },
});
