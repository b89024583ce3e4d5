import type { Callable } from '@meguri/domain/callable';
import { paths } from '@meguri/domain/paths';
import type { Refusal } from '@meguri/domain/refusal';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type FunctionsErrorCode } from 'firebase-functions/https';
import { z } from 'zod';

const ERROR_CODES: Partial<Record<Refusal, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  invalidInput: 'invalid-argument',
  notAllowed: 'permission-denied',
  suspended: 'permission-denied',
  gone: 'not-found',
  dailyLimit: 'resource-exhausted',
  storeUnreachable: 'unavailable',
};

export function refuse(refusal: Refusal, message: string = refusal): never {
  throw new HttpsError(ERROR_CODES[refusal] ?? 'failed-precondition', message, { refusal });
}

interface Caller {
  uid: string;
  signedInAtMs: number;
}

/** An ID token outlives its account by up to an hour, and must not bring data back. */
async function isDeleted(uid: string): Promise<boolean> {
  return (await getFirestore().doc(paths.deletedAccount(uid)).get()).exists;
}

/** A callable whose handler sees only a signed-in caller and input that fits the contract. */
export function serve<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Input, Output>,
  handle: (input: z.output<Input>, caller: Caller) => Promise<z.input<Output>>,
) {
  return onCall<unknown>(async ({ auth, data }) => {
    if (!auth || (await isDeleted(auth.uid))) {
      refuse('signedOut');
    }
    const input = contract.input.safeParse(data);
    if (!input.success) {
      refuse('invalidInput', z.prettifyError(input.error));
    }
    return handle(input.data, { uid: auth.uid, signedInAtMs: auth.token.auth_time * 1000 });
  });
}
