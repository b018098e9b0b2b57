import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useDiscardEditSession } from '@/hooks/capture/useEditSession';

/** Replaces the form of an exhibit that was deleted during the edit, and discards that edit. */
export function DeletedExhibitState({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslation('capture');
  const discardSession = useEffectEvent(useDiscardEditSession());
  useEffect(() => discardSession(), []);

  return (
    <ScreenBody>
      <EmptyState
        illustration={<BellJarIllustration icon={SearchX} />}
        title={t('edit.deletedTitle')}
        hint={t('edit.deletedHint')}
      >
        <Button label={t('edit.backToMuseum')} onPress={onLeave} />
      </EmptyState>
    </ScreenBody>
  );
}
