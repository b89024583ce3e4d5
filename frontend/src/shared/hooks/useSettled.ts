import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The last value that stayed the same for the length of the pause. Undefined until one has. */
export function useSettled<T>(value: T, pauseMs = TYPING_PAUSE_MS): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
