import { useEffect, useState } from 'react';

/** Returns true after the first frame. Modules that only deferred content uses are not evaluated until then. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
