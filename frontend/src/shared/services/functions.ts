import type { Callable } from '@meguri/domain/callable';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { Session } from '../ports/Ports';
import { askServer } from './connection';

export async function call<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: Session,
  contract: Callable<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const { data } = await askServer(() => httpsCallable(functions, contract.name)(input));
  return contract.output.parse(data);
}
