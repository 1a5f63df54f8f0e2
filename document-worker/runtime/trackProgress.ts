/** Awaits tasks that run at the same time, and reports the fraction of them that has ended. */
export function trackProgress<Result>(
  tasks: Promise<Result>[],
  reportProgress: (fraction: number) => void | Promise<void>,
): Promise<Result[]> {
  let endedCount = 0;
  return Promise.all(
    tasks.map(async task => {
      const result = await task;
      await reportProgress(++endedCount / tasks.length);
      return result;
    }),
  );
}
