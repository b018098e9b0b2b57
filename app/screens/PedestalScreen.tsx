import type { ReactNode } from 'react';

import { UnavailableExhibit } from '@/components/exhibit/UnavailableExhibit';
import { PedestalContent } from '@/components/pedestal/PedestalContent';
import { Screen } from '@/components/ui/Screen';
import { useExhibitPedestal } from '@/hooks/pedestal/usePedestal';
import type { RootScreenProps } from '@/lib/routes';

export function PedestalScreen({ route }: RootScreenProps<'Pedestal'>): ReactNode {
  const query = useExhibitPedestal(route.params.exhibitId);
  if (!query.data) return <UnavailableExhibit query={query} />;

  return (
    <Screen variant="dark">
      <PedestalContent pedestal={query.data} />
    </Screen>
  );
}
