/** Returns a function that runs each `task` after the previous one has settled. */
export function createTaskQueue() {
  let queueTail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
