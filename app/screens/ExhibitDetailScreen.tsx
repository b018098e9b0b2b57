import { type ReactNode, useState } from 'react';

import { DeleteExhibitSheet } from '@/components/detail/DeleteExhibitSheet';
import { NameOnlyDetail } from '@/components/detail/NameOnlyDetail';
import { PhotoDetail } from '@/components/detail/PhotoDetail';
import { UnavailableExhibit } from '@/components/exhibit/UnavailableExhibit';
import { Screen } from '@/components/ui/Screen';
import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';
import { useExhibitPedestal } from '@/hooks/pedestal/usePedestal';
import type { RootScreenProps } from '@/lib/routes';

export function ExhibitDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ExhibitDetail'>): ReactNode {
  const query = useExhibitPedestal(route.params.exhibitId);
  // The copy keeps the exhibit on screen between its deletion and the end of the transition.
  const [deletionTarget, setDeletionTarget] = useState<ExhibitPedestal | null>(null);
  const pedestal = query.data ?? deletionTarget;
  if (!pedestal) return <UnavailableExhibit query={query} />;

  const { exhibit } = pedestal;
  const confirmDeletion = (): void => setDeletionTarget(pedestal);
  return (
    <Screen>
      {exhibit.photoRemoteId === null ? (
        <NameOnlyDetail exhibit={exhibit} onDelete={confirmDeletion} />
      ) : (
        <PhotoDetail pedestal={pedestal} onDelete={confirmDeletion} />
      )}
      {deletionTarget && (
        <DeleteExhibitSheet
          exhibit={deletionTarget.exhibit}
          onDeleted={navigation.goBack}
          onCancelled={() => setDeletionTarget(null)}
        />
      )}
    </Screen>
  );
}
