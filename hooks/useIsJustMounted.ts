import { useEffect, useState } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from './useRepeatedTapCheck';

/** Disables a button for as long as a double tap on the one that it replaces could reach it. */
export function useIsJustMounted(): boolean {
  const [isJustMounted, setIsJustMounted] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsJustMounted(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isJustMounted;
}
