import { problem } from '@meguri/domain/fields';
import { LIMITS } from '@meguri/domain/limits';
import { normalizeEmail } from '@meguri/domain/text/normalize';
import { z } from 'zod';

export type Mode = 'signIn' | 'signUp' | 'reset';

export interface Credentials {
  email: string;
  password: string;
}

const email = z
  .string()
  .overwrite(normalizeEmail)
  .pipe(z.email(problem('notAnEmail')));

export const CREDENTIAL_SCHEMAS: Record<Mode, z.ZodType<Credentials, Credentials>> = {
  signIn: z.object({ email, password: z.string().min(1, problem('required')) }),
  signUp: z.object({
    email,
    password: z.string().min(LIMITS.passwordMin, problem('tooShort', LIMITS.passwordMin)),
  }),
  reset: z.object({ email, password: z.string() }),
};
