import { useEffect, useRef } from 'react';

import {
  type ExhibitPedestal,
  getPedestalStatus,
  type PedestalStatus,
} from '@/domain/pedestals/pedestalStatus';

import { useSyncStatus } from '../sync/useSyncStatus';
import { useServices } from '../useServices';

/** Also plays haptic feedback when a pending pedestal becomes ready. */
export function usePedestalStatus(pedestal: ExhibitPedestal): PedestalStatus {
  const { haptics } = useServices();
  const status = getPedestalStatus(pedestal, useSyncStatus().phase);
  const previousStateRef = useRef(status.state);

  useEffect(() => {
    if (previousStateRef.current === 'pending' && status.state === 'ready') {
      haptics.playFeedback('lightImpact');
    }
    previousStateRef.current = status.state;
  }, [haptics, status.state]);

  return status;
}
