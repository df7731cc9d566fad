import { useEffect, useState } from 'react';

/** True once every promise has resolved or rejected. `promises` must be a stable array. */
export function useIsSettled(promises: Promise<unknown>[]): boolean {
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    void Promise.allSettled(promises).then(() => setIsSettled(true));
  }, [promises]);

  return isSettled;
}
