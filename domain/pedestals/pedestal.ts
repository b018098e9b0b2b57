import type { Exhibit } from '@/domain/exhibits/exhibit';

export type PedestalState = 'none' | 'pending' | 'ready' | 'failed';

/** A rectangle in fractions, from 0 to 1, of the upright photo. */
export interface PhotoRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A change to an exhibit's cut-out that the server has not made yet. */
export interface PedestalRequest {
  exhibitId: string;
  action: 'create' | 'remove';
  region: PhotoRegion | null;
  /** Set when the server refused the request. */
  errorCode: string | null;
}

export function getPedestalState(
  exhibit: Pick<Exhibit, 'cutoutRemoteId'>,
  request: PedestalRequest | null,
): PedestalState {
  if (request === null) return exhibit.cutoutRemoteId === null ? 'none' : 'ready';
  if (request.action === 'remove') return 'none';
  return request.errorCode === null ? 'pending' : 'failed';
}
