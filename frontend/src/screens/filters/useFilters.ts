import { zodResolver } from '@hookform/resolvers/zod';
import type { Filters } from '@meguri/domain/filters';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { usePendingVariables } from '../../shared/hooks/usePendingVariables';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer, viewerQuery } from '../../shared/hooks/useViewer';
import { changeFilters } from './FiltersService';
import { muteFormSchema, muting, unmuting, type FiltersChange } from './FiltersTransform';

const MUTATION_KEY = ['changeFilters'];

/** Saves changes in the order of the taps. Every list follows the viewer, so each shows at once. */
function useChangeFilters() {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'filters' },
    mutationFn: (change: FiltersChange) => changeFilters(session, change),
    onSuccess: filters =>
      client.setQueryData(
        viewerQuery(session).queryKey,
        viewer => viewer && { ...viewer, filters },
      ),
  });
}

export function useFilters() {
  const { mutate } = useChangeFilters();
  const saved = useViewer().filters;
  const unsaved = usePendingVariables<FiltersChange>(MUTATION_KEY);
  return {
    filters: unsaved.reduce((filters, change) => change(filters), saved),
    choose: (choice: Partial<Filters>) => mutate(filters => ({ ...filters, ...choice })),
    unmute: (tag: string) => mutate(unmuting(tag)),
  };
}

export function useMuteForm() {
  const save = useChangeFilters();
  const form = useForm({
    resolver: zodResolver(muteFormSchema(useViewer().filters.mutedTags)),
    defaultValues: { tags: '' },
  });

  const submit = form.handleSubmit(({ tags }) => {
    const typed = form.getValues('tags');
    form.reset();
    save.mutate(muting(tags), {
      onError: () => form.setValue('tags', `${typed} ${form.getValues('tags')}`.trim()),
    });
  });
  return { control: form.control, submit: () => void submit() };
}
