let lastTask: Promise<unknown> = Promise.resolve();

/**
 * Runs `task` after the earlier ones have ended. Reading or writing the largest file takes about
 * 100 MB, so such tasks run one at a time.
 */
export function runExclusively<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  const result = lastTask.then(task);
  // The caller handles the outcome, and the queue must not keep it in memory.
  lastTask = result.then(
    () => null,
    () => null,
  );
  return result;
}
