import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { showFailure } from '../services/notices';
import { flip } from '../services/toggle';

interface Options {
  query: { queryKey: QueryKey; queryFn: () => Promise<boolean>; staleTime?: number };
  save: (isOn: boolean) => Promise<void>;
  /** Runs for each change on screen, a rollback too. */
  onShow?: (isOn: boolean) => void;
}

/** An optimistic on/off state of the server's, such as a like or a follow. */
export function useToggle({ query, save, onShow }: Options) {
  const client = useQueryClient();
  const { queryKey } = query;
  const { data: isOn = false } = useQuery(query);

  function toggle(): void {
    void client.cancelQueries({ queryKey });
    flip({
      subject: client.getQueryCache().build(client, query),
      isShownOn: () => client.getQueryData<boolean>(queryKey) ?? false,
      show: isNowOn => {
        client.setQueryData(queryKey, isNowOn);
        onShow?.(isNowOn);
      },
      save,
    }).catch(showFailure);
  }

  return { isOn, toggle };
}
