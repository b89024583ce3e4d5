import type { Callable } from '@meguri/domain/callable';
import type { Refusal } from '@meguri/domain/refusal';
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

/** A callable whose handler sees only a signed-in caller and input that fits the contract. */
export function serve<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Input, Output>,
  handle: (input: z.output<Input>, caller: Caller) => Promise<z.input<Output>>,
) {
  return onCall<unknown>(({ auth, data }) => {
    if (!auth) {
      refuse('signedOut');
    }
    const input = contract.input.safeParse(data);
    if (!input.success) {
      refuse('invalidInput', z.prettifyError(input.error));
    }
    return handle(input.data, { uid: auth.uid, signedInAtMs: auth.token.auth_time * 1000 });
  });
}
