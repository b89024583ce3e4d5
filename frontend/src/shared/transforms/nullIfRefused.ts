import { reasonOf } from './failure';

/** For `catch`, where the rules saying no is an answer and not a failure. */
export function nullIfRefused(error: unknown): null {
  if (reasonOf(error) !== 'notAllowed') {
    throw error;
  }
  return null;
}
