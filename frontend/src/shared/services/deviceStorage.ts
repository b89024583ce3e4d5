import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

const storage = createAsyncStorage('meguri');

/** Everything that belongs to one person on this device lies under their prefix. */
export function userKey(uid: string, name: string): string {
  return `users/${uid}/${name}`;
}

export async function readStored<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const json = await storage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

/** Writes all of the values or none. */
export function writeAllStored(values: Record<string, unknown>): Promise<void> {
  return storage.setMany(mapValues(values, value => JSON.stringify(value)));
}

export async function listStored(prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export function removeStored(keys: string[]): Promise<void> {
  return storage.removeMany(keys);
}
