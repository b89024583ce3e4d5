import { zodResolver } from '@hookform/resolvers/zod';
import { problem } from '@meguri/domain/fields';
import { profileFieldsSchema, type ProfileFields } from '@meguri/domain/user';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { profileQuery } from '../../shared/hooks/useProfile';
import { useSession } from '../../shared/hooks/useSession';
import { currentLocale } from '../../shared/i18n';
import { saveProfile } from '../../shared/services/profileService';

export function useFirstRun() {
  const session = useSession();
  const client = useQueryClient();
  const form = useForm({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: { displayName: '', handle: '', bio: '' },
  });

  const save = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: async (fields: ProfileFields) => {
      const result = await saveProfile(session, {
        ...fields,
        avatarUrl: null,
        locale: currentLocale(),
      });
      if (result === 'handleTaken') {
        form.setError('handle', { message: problem(result) }, { shouldFocus: true });
      } else {
        await client.invalidateQueries(profileQuery(session, session.uid));
      }
    },
  });

  const submit = form.handleSubmit(fields => save.mutate(fields));
  return { control: form.control, save, submit: () => void submit() };
}
