import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';

import { buildResultRows, type ResultRow } from '@/domain/search/resultRows';
import type { MatchTier, SearchResult } from '@/domain/search/searchResult';

import { EmptySearch } from './EmptySearch';
import { ResultRowView } from './ResultRowView';
import { SearchSummary } from './SearchSummary';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 8 };

interface ResultListProps {
  result: SearchResult;
  onShowMore: (tier: MatchTier) => void;
}

export function ResultList({ result, onShowMore }: ResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const rows = useMemo(() => buildResultRows(result), [result]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result.searchText]);

  if (rows.length === 0) return <EmptySearch cause={result.searchText ? 'noMatch' : 'noQuery'} />;
  return (
    <FlashList
      ref={listRef}
      data={rows}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <ResultRowView row={item} onShowMore={onShowMore} />}
      ListHeaderComponent={<SearchSummary result={result} />}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
