import { z } from 'zod';

const nativeErrorSchema = z.object({ code: z.string() });

/** The code with which a native module rejected. */
export function codeOf(error: unknown): string {
  return nativeErrorSchema.safeParse(error).data?.code ?? '';
}

/** For libraries that report a closed sheet as an error. */
export async function unlessCancelled<T>(code: string, asking: Promise<T>): Promise<T | null> {
  try {
    return await asking;
  } catch (error) {
    if (codeOf(error) === code) {
      return null;
    }
    throw error;
  }
}
