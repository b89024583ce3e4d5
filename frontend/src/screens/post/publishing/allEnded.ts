/** Like `Promise.all`, but fails only once every task has ended, so that none runs into a retry. */
export async function allEnded<Tasks extends unknown[] | []>(
  tasks: Tasks,
): Promise<{ [At in keyof Tasks]: Awaited<Tasks[At]> }> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
