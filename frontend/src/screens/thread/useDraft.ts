import type { ThreadId } from '@meguri/domain/job';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { useChangeDeviceValue, useDeviceValue } from '../../shared/hooks/useDeviceValue';

/** What is typed in a thread's field. It is still there after Back or a restart. */
export function useDraft({ jobRequestId, creatorId }: ThreadId) {
  const name = `threads/${jobRequestId}_${creatorId}/draft`;
  const draft = useMemo(() => ({ name, schema: z.string(), initial: '' }), [name]);
  const stored = useDeviceValue(draft);
  const store = useChangeDeviceValue(draft);
  // A field needs its text back within the same render, or a Japanese composition breaks off.
  const [typed, setTyped] = useState<string>();

  function setText(text: string): void {
    setTyped(text);
    store(() => text);
  }

  return [typed ?? stored ?? '', setText] as const;
}
