import { uniq } from 'es-toolkit';
import { useEffect } from 'react';
import { z } from 'zod';
import { useChangeDeviceValue, type DeviceValue } from './useDeviceValue';

const MAX_RECENT_WORKS = 100;

/** The ids of the works that were opened on this device, latest first. */
export const RECENT_WORKS: DeviceValue<string[]> = {
  name: 'recentWorks',
  schema: z.array(z.string()),
  initial: [],
};

export function useRecordView(workId: string): void {
  const change = useChangeDeviceValue(RECENT_WORKS);
  useEffect(
    () => change(ids => uniq([workId, ...ids]).slice(0, MAX_RECENT_WORKS)),
    [change, workId],
  );
}
