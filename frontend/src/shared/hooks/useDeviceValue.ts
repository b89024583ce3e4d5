import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { readStored, userKey, writeStored } from '../services/deviceStorage';
import { showFailure } from '../services/notices';
import { useSession } from './useSession';

/** Something that one person keeps on this device. `docs/data.md` lists the names. */
export interface DeviceValue<T> {
  name: string;
  schema: z.ZodType<T>;
  initial: T;
}

/** Options for a query that reads the device, not the server. */
export const ON_DEVICE = { networkMode: 'always', meta: { isTransient: true } } as const;

export async function readDeviceValue<T>(uid: string, { name, schema, initial }: DeviceValue<T>) {
  return (await readStored(userKey(uid, name), schema)) ?? initial;
}

function deviceValueQuery<T>(uid: string, definition: DeviceValue<T>) {
  return queryOptions({
    ...ON_DEVICE,
    queryKey: ['device', definition.name],
    queryFn: () => readDeviceValue(uid, definition),
    staleTime: 'static',
  });
}

/** Undefined for the moment that it takes to read the device. */
export function useDeviceValue<T>(definition: DeviceValue<T>): T | undefined {
  const { data, isError } = useQuery(deviceValueQuery(useSession().uid, definition));
  return isError ? definition.initial : data;
}

/** Changes a device value without rendering again when it changes. */
export function useChangeDeviceValue<T>(definition: DeviceValue<T>) {
  const { uid } = useSession();
  const client = useQueryClient();
  return useCallback(
    (change: (current: T) => T) => {
      const query = deviceValueQuery(uid, definition);
      const apply = () => {
        const value = change(client.getQueryData<T>(query.queryKey) ?? definition.initial);
        client.setQueryData<T>(query.queryKey, value);
        return writeStored(userKey(uid, definition.name), value);
      };
      // What cannot be read any more is replaced, or it could never be set again.
      client.query(query).then(apply, apply).catch(showFailure);
    },
    [client, definition, uid],
  );
}
