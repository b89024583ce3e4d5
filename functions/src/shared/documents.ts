import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  GrpcStatus,
} from 'firebase-admin/firestore';
import { z } from 'zod';

/** A batch or a transaction. */
export interface Writer {
  set: (ref: DocumentReference, data: DocumentData) => unknown;
}

export function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export function textField(snapshot: DocumentSnapshot, field: string): string {
  return z.string().parse(snapshot.get(field));
}

export function hasStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.some(code => code === error.code);
}
