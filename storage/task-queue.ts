export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs tasks one at a time, in call order. A rejection does not stop the queue. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
