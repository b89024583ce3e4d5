import type { Profile } from '@meguri/domain/user';
import { Image, StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { colors, radius } from '../theme';
import { layout } from '../theme/layout';
import { BlobImage } from './BlobImage';
import { Text } from './Text';

interface Props {
  profile: Pick<Profile, 'displayName' | 'avatarUrl'> | null | undefined;
  size?: number;
  /** A picture on the device, which covers the profile's. */
  previewUri?: string;
}

export function Avatar({ profile, size = 40, previewUri }: Props) {
  const [initial] = splitGraphemes(profile?.displayName ?? '');
  return (
    <View aria-hidden style={[layout.centered, styles.avatar, { width: size, height: size }]}>
      {/* A picture is opaque, so the initial shows for just as long as none has loaded. */}
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
      {profile?.avatarUrl ? (
        <BlobImage blobPath={profile.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
      {previewUri ? <Image source={{ uri: previewUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.inset },
});
