import { useEffect, useEffectEvent } from 'react';

import type { MuseumChange } from '@/lib/museumChange';

import { useMuseum } from './useMuseum';

/** Unlike a query, the listener also runs while its screen is in the background. */
export function useMuseumChangeListener(onChange: (change: MuseumChange) => void): void {
  const { changes } = useMuseum();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => changes.subscribe((change) => handleChange(change)), [changes]);
}
