import { useEffect, useRef } from 'react';

/** Returns a function that creates the signal of one request. Leaving the screen aborts the latest signal. */
export function useUnmountSignal(): () => AbortSignal {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return () => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
}
