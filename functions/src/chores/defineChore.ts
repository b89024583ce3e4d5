import { paths } from '@meguri/domain/paths';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Server } from '../server';
import type { Writer } from '../shared/documents';

/** `chores/{id}`: the next page of a long job. */
export const choreRecordSchema = z.object({
  kind: z.string(),
  params: z.unknown(),
  cursor: z.string().nullable(),
});

export interface StepContext {
  server: Server;
  /** Commits together with the chore's progress, so its writes happen exactly once. */
  batch: WriteBatch;
  cursor: string | null;
}

/** Does one page and returns the next page's cursor, or null when the chore is done. */
type Step<Params> = (context: StepContext, params: Params) => Promise<string | null>;

export interface Chore {
  kind: string;
  step: Step<unknown>;
  /** False keeps the chore waiting, for an adapter that is not there yet. */
  canRun: (server: Server) => boolean;
}

interface Definition<Params> {
  kind: string;
  params: z.ZodType<Params>;
  step: Step<Params>;
  canRun?: Chore['canRun'];
}

/** A chore is a long job. It is recorded in the write that calls for it, and done in pages. */
export function defineChore<Params>({
  kind,
  params,
  step,
  canRun = () => true,
}: Definition<Params>) {
  return {
    kind,
    canRun,
    step: (context: StepContext, stored: unknown) => step(context, params.parse(stored)),
    schedule: (server: Server, writer: Writer, given: Params) =>
      recordChore(server, writer, { kind, params: given, cursor: null }),
  };
}

export function recordChore(
  { db }: Server,
  writer: Writer,
  record: z.infer<typeof choreRecordSchema>,
): void {
  writer.set(db.collection(paths.chores).doc(), {
    ...record,
    createdAt: FieldValue.serverTimestamp(),
  });
}
