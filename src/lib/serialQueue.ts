/** Runs `task` after every earlier task has settled, and returns its result. */
type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
