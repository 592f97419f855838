import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life, which calls the handler of its latest render. */
export function useStableHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
