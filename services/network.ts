import type { Subscribe } from '@/lib/emitter';

export interface Network {
  isOnline: () => boolean;
  /** Notifies when `isOnline` changes. */
  subscribe: Subscribe;
}
