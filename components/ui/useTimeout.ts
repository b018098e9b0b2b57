import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once, `delayMs` after mounting or after `delayMs` changes. Null cancels it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
