import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import FilePen from 'lucide-react-native/icons/file-pen';
import Heart from 'lucide-react-native/icons/heart';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { profile } from '../../../shared/i18n/strings/profile';
import { colors, radius, sizes, space } from '../../../shared/theme';

interface Props {
  pointBalance: number | undefined;
}

interface ShortcutProps {
  to: keyof typeof profile.shortcuts;
  icon: LucideIcon;
  detail?: string;
}

/** The own lists and settings as tiles: as rows they would push the works off the screen. */
export function Shortcuts({ pointBalance }: Props) {
  const { t } = useTranslation();
  const balance =
    pointBalance === undefined ? undefined : t('common.points', { value: pointBalance });
  return (
    <View style={styles.panel}>
      <Shortcut to="LikedWorks" icon={Heart} />
      <Shortcut to="UnlockedWorks" icon={LockOpen} />
      <Shortcut to="RecentWorks" icon={Clock} />
      <Shortcut to="Points" icon={Coins} detail={balance} />
      <Shortcut to="Drafts" icon={FilePen} />
      <Shortcut to="MyJobs" icon={BriefcaseBusiness} />
      <Shortcut to="PostingDefaults" icon={SlidersHorizontal} />
      <Shortcut to="Settings" icon={Settings} />
    </View>
  );
}

function Shortcut({ to, icon: Icon, detail }: ShortcutProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = t(`profile.shortcuts.${to}`);
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      onPress={() => navigation.navigate(to)}
      style={styles.tile}
    >
      <Icon size={sizes.icon} color={colors.title} />
      <View>
        <Text variant="tag" centered>
          {label}
        </Text>
        {detail ? (
          <Text variant="tag" color="points" centered>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});
