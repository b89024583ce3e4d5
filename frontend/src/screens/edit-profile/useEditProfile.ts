import { zodResolver } from '@hookform/resolvers/zod';
import { problem } from '@meguri/domain/fields';
import { profileFieldsSchema, type Profile, type ProfileFields } from '@meguri/domain/user';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { profileQuery } from '../../shared/hooks/useProfile';
import { useSession } from '../../shared/hooks/useSession';
import { showNotice } from '../../shared/services/notices';
import { saveEdits } from './EditProfileService';
import { useAvatarChoice } from './useAvatarChoice';

export function useEditProfile({ displayName, handle, bio }: Profile) {
  const { t } = useTranslation();
  const session = useSession();
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const avatar = useAvatarChoice();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: { displayName, handle, bio },
  });

  const save = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (fields: ProfileFields) => saveEdits(session, fields, avatar.choice),
    onSuccess: async result => {
      if (result === 'saved') {
        await client.invalidateQueries(profileQuery(session, session.uid));
        showNotice(t('profile.edit.saved'));
      } else {
        setError('handle', { message: problem(result) }, { shouldFocus: true });
      }
    },
  });
  const isSaved = save.data === 'saved';

  // Leaving waits for the render in which nothing is unsaved, or the guard would stop it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {
    control,
    avatar,
    save,
    isUnsaved: (formState.isDirty || avatar.choice !== 'kept') && !isSaved,
    submit: () => void handleSubmit(fields => save.mutate(fields))(),
  };
}
