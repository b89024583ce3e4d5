import { zodResolver } from '@hookform/resolvers/zod';
import { jobFieldsSchema, type JobFields, type JobRequest } from '@meguri/domain/job';
import { StackActions } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { jobKeys } from '../../shared/hooks/useJob';
import { useSession } from '../../shared/hooks/useSession';
import { newId } from '../../shared/services/ids';
import { today } from '../../shared/transforms/calendarDay';
import { saveJob } from './JobFormService';

const resolver = zodResolver(jobFieldsSchema(today));

export function useJobForm(job: JobRequest | undefined) {
  const session = useSession();
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const [jobId] = useState(() => job?.id ?? newId(session));
  const form = useForm({
    resolver,
    defaultValues: {
      genre: job?.genre ?? 'illustration',
      title: job?.title ?? '',
      description: job?.description ?? '',
      budgetYen: String(job?.budgetYen ?? ''),
      deadline: job?.deadline ?? '',
    },
  });

  const save = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (fields: JobFields) => saveJob(session, jobId, fields),
    onSuccess: () => void client.invalidateQueries({ queryKey: jobKeys.list() }),
  });

  // Leaving waits for a render, in which the guard against losing the form comes off.
  const isNew = !job;
  useEffect(() => {
    if (save.isSuccess) {
      navigation.dispatch(isNew ? StackActions.replace('Job', { jobId }) : StackActions.pop());
    }
  }, [navigation, save.isSuccess, isNew, jobId]);

  const submit = form.handleSubmit(fields => save.mutate(fields));
  const isUnsaved = form.formState.isDirty && !save.isSuccess;
  return { control: form.control, save, isUnsaved, submit: () => void submit() };
}
