import { useRef } from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Returns a function that records a tap and tells whether it is the second of a double tap. When
 * the first tap shows the next step, the second would act on a step that the user has not seen.
 */
export function useRepeatedTapCheck(): () => boolean {
  const hasRecentTapRef = useRef(false);

  return () => {
    if (hasRecentTapRef.current) return true;
    hasRecentTapRef.current = true;
    setTimeout(() => (hasRecentTapRef.current = false), DOUBLE_TAP_TIMEOUT_MS);
    return false;
  };
}
