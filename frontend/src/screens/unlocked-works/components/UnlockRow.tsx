import { isShownTo } from '@meguri/domain/filters';
import type { Unlock } from '@meguri/domain/points';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { ROW_COVER_WIDTH, WorkRow } from '../../../shared/components/WorkRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useViewer } from '../../../shared/hooks/useViewer';
import { useWork } from '../../../shared/hooks/useWork';
import { colors, COVER_RATIO, radius, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  unlock: Unlock;
}

interface CoverlessRowProps {
  icon: LucideIcon;
  title?: string;
  note: string;
}

/** Each row asks for its own work: no query returns one that only its buyers may still read. */
export function UnlockRow({ unlock: { workId, title, createdAt } }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const { data: work } = useWork(workId);

  if (work === undefined) {
    const date = t('common.date', { date: new Date(createdAt) });
    return (
      <Touchable role="link" label={title} onPress={() => navigation.push('Work', { workId })}>
        <CoverlessRow icon={LockOpen} title={title} note={date} />
      </Touchable>
    );
  }
  if (work === null) {
    return <CoverlessRow icon={FileX} title={title} note={t('work.gone')} />;
  }
  return isShownTo(viewer, work) ? (
    <WorkRow work={work} />
  ) : (
    <CoverlessRow icon={EyeOff} note={t('points.unlocked.filtered')} />
  );
}

function CoverlessRow({ icon: Icon, title, note }: CoverlessRowProps) {
  return (
    <View style={[layout.row, styles.row]}>
      <View style={[layout.centered, styles.cover]}>
        <Icon size={sizes.icon} color={colors.secondary} />
      </View>
      <View style={layout.fill}>
        {title ? (
          <Text variant="strong" color="body" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <Text variant="note">{note}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.sm },
  cover: {
    width: ROW_COVER_WIDTH,
    aspectRatio: COVER_RATIO,
    borderRadius: radius.tag,
    backgroundColor: colors.inset,
  },
});
