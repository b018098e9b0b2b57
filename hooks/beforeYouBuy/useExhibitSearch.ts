import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  INITIAL_MATCH_LIMITS,
  type MatchTier,
  type SearchResult,
} from '@/domain/search/searchResult';
import { searchExhibits } from '@/repositories/searchRepository';

import { useMuseumQuery } from '../useMuseumQuery';

const PAGE_SIZE = 50;

interface ExhibitSearch {
  query: UseQueryResult<SearchResult>;
  changeSearchText: (searchText: string) => void;
  loadMoreMatches: (tier: MatchTier) => void;
}

export function useExhibitSearch(): ExhibitSearch {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [limits, setLimits] = useState(INITIAL_MATCH_LIMITS);
  const options = { limits, categoryLabels: t('categories', { returnObjects: true }) };
  const query = useMuseumQuery(['exhibitSearch', searchText, options], (database) =>
    searchExhibits(database, searchText, options),
  );

  function changeSearchText(text: string): void {
    setSearchText(text.trim());
    setLimits(INITIAL_MATCH_LIMITS);
  }

  function loadMoreMatches(tier: MatchTier): void {
    setLimits({ ...limits, [tier]: limits[tier] + PAGE_SIZE });
  }

  return { query, changeSearchText, loadMoreMatches };
}
