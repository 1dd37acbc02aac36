import { useRef, useState } from 'react';

/**
 * `runTask` resolves to true when `task` succeeded and passes a failure to `onError`. A call made while
 * another is in progress is ignored, so that a double tap acts once.
 */
export function useExclusiveTask(onError: (error: unknown) => void) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    let isSuccessful = true;
    try {
      await task();
    } catch (error) {
      onError(error);
      isSuccessful = false;
    }
    isRunningRef.current = false;
    setIsRunning(false);
    return isSuccessful;
  }

  return { runTask, isRunning };
}
