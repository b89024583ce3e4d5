import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';
import { nullOnceRefused, readDocument, watchDocument } from '../services/firestore';
import { logFailure } from '../services/notices';
import { nullIfRefused } from '../transforms/nullIfRefused';
import { useSession } from './useSession';

const keyOf = (path: string) => ['document', path];

/** The data is null for a document that is not there, or not there for this person. */
export function useLiveDocument<T>(path: string, schema: z.ZodType<T>) {
  const session = useSession();
  const client = useQueryClient();

  useEffect(() => {
    const onChange = (value: T | null) => void client.setQueryData(keyOf(path), value);
    return watchDocument(session, path, schema, nullOnceRefused({ onChange, onError: logFailure }));
  }, [client, session, path, schema]);

  return useQuery({
    queryKey: keyOf(path),
    queryFn: () => readDocument(session, path, schema).catch(nullIfRefused),
  });
}
