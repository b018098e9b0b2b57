import type { ReactNode } from 'react';

import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';
import { usePedestalStatus } from '@/hooks/pedestal/usePedestalStatus';

import { FramedExhibit } from './FramedExhibit';
import { PedestalFailure } from './PedestalFailure';
import { PedestalProgress } from './PedestalProgress';
import { PutOnPedestalButton } from './PutOnPedestalButton';
import { ReadyPedestal } from './ReadyPedestal';

export function PedestalContent({ pedestal }: { pedestal: ExhibitPedestal }): ReactNode {
  const { exhibit } = pedestal;
  const status = usePedestalStatus(pedestal);

  if (status.state === 'ready')
    return <ReadyPedestal exhibit={exhibit} cutoutFileName={status.cutoutFileName} />;
  if (status.state === 'none') {
    return (
      <FramedExhibit exhibit={exhibit}>
        <PutOnPedestalButton
          exhibitId={exhibit.id}
          variant="light"
          isDisabled={exhibit.photoRemoteId === null}
        />
      </FramedExhibit>
    );
  }
  return (
    <FramedExhibit exhibit={exhibit}>
      {status.failureCause === null ? (
        <PedestalProgress />
      ) : (
        <PedestalFailure pedestal={pedestal} cause={status.failureCause} />
      )}
    </FramedExhibit>
  );
}
