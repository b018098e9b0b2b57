import Landmark from 'lucide-react-native/icons/landmark';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { Wordmark } from '@/components/gallery/Wordmark';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';

interface FailureScreenProps {
  cause: 'crash' | 'database';
  onRetry: () => void;
}

/** Renders outside the museum and navigation providers. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderBand>
        <Wordmark />
      </HeaderBand>
      <ScreenBody>
        <EmptyState
          illustration={<BellJarIllustration icon={Landmark} />}
          title={t(`errors.${cause}Title`)}
          hint={t(`errors.${cause}Hint`)}
        >
          <Button label={t('actions.tryAgain')} icon={RotateCw} onPress={onRetry} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
