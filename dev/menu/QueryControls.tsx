import { type QueryOptions, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { MUSEUM_QUERY_KEY } from '@/hooks/useMuseumQuery';

// TanStack Query calls a persister in place of the query function.
const QUERY_MODES: Record<string, Pick<QueryOptions, 'persister'>> = {
  Working: {},
  Stalled: { persister: () => new Promise(() => undefined) },
  Failing: { persister: () => Promise.reject(new Error('Simulated query failure')) },
};

/** Shows the loading and error states, which a working database never reaches. */
export function QueryControls({ onDone }: { onDone: () => void }): ReactNode {
  const queryClient = useQueryClient();
  const [hasCrashed, setHasCrashed] = useState(false);
  if (hasCrashed) throw new Error('Simulated failure to render');

  function setQueryMode(options: Pick<QueryOptions, 'persister'>): void {
    queryClient.setQueryDefaults([MUSEUM_QUERY_KEY], options);
    queryClient.removeQueries({ queryKey: [MUSEUM_QUERY_KEY], type: 'inactive' });
    onDone();
  }

  return (
    <ChipGroup label="Queries, from the next screen on" role="group">
      {Object.entries(QUERY_MODES).map(([label, options]) => (
        <Chip key={label} role="button" label={label} onPress={() => setQueryMode(options)} />
      ))}
      <Chip role="button" label="Crash now" onPress={() => setHasCrashed(true)} />
    </ChipGroup>
  );
}
