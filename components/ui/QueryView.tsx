import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingPlaceholder } from './LoadingPlaceholder';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  /** Blocks in the shape of the content, shown while it loads. */
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, placeholder, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return <LoadingPlaceholder>{placeholder}</LoadingPlaceholder>;
  return children(query.data);
}
