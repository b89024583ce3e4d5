import type { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The contract of a callable function, which the app and the server both check against. */
export interface Callable<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  input: Input;
  output: Output;
}

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Input, Output>,
): Callable<Input, Output> {
  return contract;
}
