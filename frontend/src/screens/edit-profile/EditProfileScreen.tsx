import { LIMITS } from '@meguri/domain/limits';
import type { Profile } from '@meguri/domain/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../shared/components/Button';
import { DiscardGuard } from '../../shared/components/DiscardGuard';
import { FailureText } from '../../shared/components/ErrorText';
import { FormInput } from '../../shared/components/FormInput';
import { NameFields } from '../../shared/components/NameFields';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { TopBar } from '../../shared/components/TopBar';
import { useProfile } from '../../shared/hooks/useProfile';
import { useSession } from '../../shared/hooks/useSession';
import { layout } from '../../shared/theme/layout';
import { AvatarField } from './components/AvatarField';
import { useEditProfile } from './useEditProfile';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { data: profile } = useProfile(useSession().uid);
  return (
    <Screen>
      <TopBar title={t('profile.edit.title')} onBack={navigation.goBack} />
      {profile && <ProfileForm profile={profile} />}
    </Screen>
  );
}

function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { control, avatar, save, isUnsaved, submit } = useEditProfile(profile);
  return (
    <ScrollBody>
      <AvatarField profile={profile} avatar={avatar} disabled={save.isPending} />
      <Section>
        <NameFields control={control} />
        <FormInput
          control={control}
          name="bio"
          label={t('profile.edit.bio')}
          limit={LIMITS.bio}
          multiline
        />
      </Section>
      <View style={layout.stack}>
        <FailureText error={save.error} />
        <Button
          label={t('common.save')}
          onPress={submit}
          isBusy={save.isPending}
          disabled={avatar.picking.isPending}
        />
      </View>
      <DiscardGuard isUnsaved={isUnsaved} />
    </ScrollBody>
  );
}
