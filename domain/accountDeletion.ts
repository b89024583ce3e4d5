import { z } from 'zod';
import { defineCallable } from './callable';

/** Deletes the caller's account. It is refused unless they have only just signed in. */
export const deleteAccountCall = defineCallable({
  name: 'deleteAccount',
  input: z.null(),
  output: z.null(),
});
