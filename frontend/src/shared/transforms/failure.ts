import { refusalSchema, type Refusal } from '@meguri/domain/refusal';
import { z } from 'zod';

export type FailureReason =
  | Refusal
  | 'offline'
  | 'unreachable'
  | 'unavailable'
  | 'photoAccessDenied'
  | 'imageBytes'
  | 'imageFormat'
  | 'imagePixels'
  | 'imageDamaged'
  | 'imageCount'
  | 'uploadFailed'
  | 'pageGone'
  | 'textFormat'
  | 'textLength'
  | 'wrongCredentials'
  | 'emailTaken'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'unknown';

/** An error that the app can put into words: `failures.<reason>`. */
export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(reason);
    this.reason = reason;
  }
}

const REASON_BY_FIREBASE_CODE: Record<string, FailureReason> = {
  'permission-denied': 'notAllowed',
  unauthenticated: 'signedOut',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  // The SDK reports a call that got no answer at all as an internal error.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-mismatch': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/account-exists-with-different-credential': 'emailTaken',
  'auth/email-already-in-use': 'emailTaken',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/weak-password': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
};

const refusedCallSchema = z.object({ details: z.object({ refusal: refusalSchema }) });
const firebaseErrorSchema = z.object({ code: z.string() });

export function reasonOf(error: unknown): FailureReason {
  if (error instanceof Failure) {
    return error.reason;
  }
  return (
    refusedCallSchema.safeParse(error).data?.details.refusal ??
    REASON_BY_FIREBASE_CODE[firebaseErrorSchema.safeParse(error).data?.code ?? ''] ??
    'unknown'
  );
}
