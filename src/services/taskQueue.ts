export type EnqueueTask = <Result>(
  task: () => Result | Promise<Result>,
) => Promise<Result>;

/** Each task starts after the previous one has resolved or rejected. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
