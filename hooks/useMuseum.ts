import { createContext } from 'react';

import type { Database } from '@/database/database';
import type { Emitter } from '@/lib/emitter';
import type { MuseumChange } from '@/lib/museumChange';

import { useRequiredContext } from './useRequiredContext';

export interface Museum {
  database: Database;
  /** One notification refreshes queries, reminders and the widget, and schedules a sync. */
  changes: Emitter<MuseumChange>;
}

export const MuseumContext = createContext<Museum | null>(null);

export function useMuseum(): Museum {
  return useRequiredContext(MuseumContext, 'MuseumContext');
}
