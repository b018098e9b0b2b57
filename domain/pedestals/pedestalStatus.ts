import type { Exhibit } from '@/domain/exhibits/exhibit';
import { selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';
import type { SyncPhase } from '@/domain/sync/syncStatus';

import { getPedestalState, type PedestalRequest } from './pedestal';

export interface ExhibitPedestal {
  exhibit: Exhibit;
  request: PedestalRequest | null;
}

/** The sync phases in which a pending request cannot make progress. */
const BLOCKING_PHASES = ['offline', 'unreachable', 'sign_in_needed', 'device_error'] as const;

export type PedestalFailureCause = (typeof BLOCKING_PHASES)[number] | 'no_subject' | 'refused';

export type PedestalStatus =
  | { state: 'none' }
  | { state: 'ready'; cutoutFileName: string }
  | { state: 'pending' | 'failed'; failureCause: PedestalFailureCause | null };

export function getPedestalStatus(
  { exhibit, request }: ExhibitPedestal,
  syncPhase: SyncPhase,
): PedestalStatus {
  const state = getPedestalState(exhibit, request);
  if (state === 'none') return { state };
  if (state === 'failed') {
    return { state, failureCause: request?.errorCode === 'no_subject' ? 'no_subject' : 'refused' };
  }

  const media = selectExhibitMedia(exhibit, 'full');
  if (state === 'ready' && media?.type === 'cutout')
    return { state, cutoutFileName: media.fileName };

  // A cut-out from another device is also pending until its file is downloaded.
  return {
    state: 'pending',
    failureCause: BLOCKING_PHASES.find((phase) => phase === syncPhase) ?? null,
  };
}
