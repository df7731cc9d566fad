import { useLayoutEffect, useRef } from 'react';

/** Returns a stable getter of the last committed `value`, for event handlers only. */
export function useLatest<Value>(value: Value): () => Value {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return () => valueRef.current;
}
