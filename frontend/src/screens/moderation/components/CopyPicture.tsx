import type { Copy } from '@meguri/domain/report';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { WorkCover } from '../../../shared/components/WorkCover';
import { colors, radius, sizes } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  copy: Copy;
  width: number;
}

export function CopyPicture({ copy, width }: Props) {
  if (copy.kind === 'user') {
    return <Avatar profile={copy} size={width} />;
  }
  return (
    <View aria-hidden style={[layout.centered, styles.frame, { width, minHeight: width }]}>
      {copy.kind === 'work' ? (
        <WorkCover work={copy} width={width} isCovered={false} />
      ) : (
        <BriefcaseBusiness size={sizes.icon} color={colors.secondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: colors.inset,
  },
});
