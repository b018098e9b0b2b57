import type { UseQueryResult } from '@tanstack/react-query';

import type { Patterns } from '@/domain/patterns/patterns';
import { getPatterns } from '@/repositories/patternsRepository';

import { useMuseumQuery } from '../useMuseumQuery';

/** A null `year` selects all time. */
export function usePatterns(year: number | null): UseQueryResult<Patterns> {
  return useMuseumQuery(['patterns', year], (database) => getPatterns(database, year ?? undefined));
}
