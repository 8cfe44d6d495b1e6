/** Runs `task` after every earlier task has settled. A task must not await another queued task. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The rejection reaches the caller through `result`; it must not stop later tasks.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
