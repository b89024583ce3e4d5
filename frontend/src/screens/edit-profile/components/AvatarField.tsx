import type { Profile } from '@meguri/domain/user';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { PhotoFailure } from '../../../shared/components/PhotoFailure';
import { Text } from '../../../shared/components/Text';
import { useSession } from '../../../shared/hooks/useSession';
import { layout } from '../../../shared/theme/layout';
import type { useAvatarChoice } from '../useAvatarChoice';

interface Props {
  profile: Profile;
  avatar: ReturnType<typeof useAvatarChoice>;
  disabled: boolean;
}

const AVATAR_SIZE = 96;

export function AvatarField({ profile, avatar, disabled }: Props) {
  const { t } = useTranslation();
  const { mediaStore } = useSession();
  const { choice, previewUri, picking } = avatar;
  const avatarUrl = choice === 'kept' ? profile.avatarUrl : null;

  return (
    <View style={[layout.stack, layout.centered]}>
      <Avatar profile={{ ...profile, avatarUrl }} previewUri={previewUri} size={AVATAR_SIZE} />
      <View style={[layout.wrap, layout.centered]}>
        <Button
          variant="plain"
          icon={ImagePlus}
          label={t('profile.edit.choosePicture')}
          onPress={picking.mutate}
          isBusy={picking.isPending}
          disabled={disabled || !mediaStore}
        />
        {(previewUri ?? avatarUrl) !== null && (
          <Button
            variant="plain"
            label={t('profile.edit.removePicture')}
            onPress={avatar.remove}
            disabled={disabled}
          />
        )}
      </View>
      {!mediaStore && (
        <Text variant="note" centered>
          {t('failures.unavailable')}
        </Text>
      )}
      <PhotoFailure error={picking.error} />
    </View>
  );
}
