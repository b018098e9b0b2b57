import type { PropsWithChildren, ReactNode } from 'react';

import { MuseumContext } from '@/hooks/useMuseum';
import { useOpenedMuseum } from '@/hooks/useOpenedMuseum';

import { FailureScreen } from '../screens/FailureScreen';

export function MuseumProvider({ children }: PropsWithChildren): ReactNode {
  const { museum, retryOpen } = useOpenedMuseum();
  if (museum === null) return <FailureScreen cause="database" onRetry={retryOpen} />;
  return <MuseumContext value={museum}>{children}</MuseumContext>;
}
