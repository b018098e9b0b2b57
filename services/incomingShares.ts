import type { Subscribe } from '@/lib/emitter';

import type { IncomingFile } from './documentPicker';

export interface IncomingShares {
  /**
   * Delivers each share from another app once, including the one that launched this app. The files
   * are temporary: the listener deletes them after use.
   */
  subscribe: Subscribe<IncomingFile[]>;
}
