import Spotlight from 'lucide-react-native/icons/spotlight';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { Button } from '@/components/ui/Button';
import type { PhotoRegion } from '@/domain/pedestals/pedestal';
import { useRequestPedestals } from '@/hooks/pedestal/usePedestal';

interface PutOnPedestalButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant' | 'isDisabled'>
> {
  exhibitId: string;
  region?: PhotoRegion | null;
  onRequested?: () => void;
}

export function PutOnPedestalButton({
  exhibitId,
  region,
  onRequested,
  ...buttonProps
}: PutOnPedestalButtonProps): ReactNode {
  const { t } = useTranslation('detail');
  const requestPedestals = useRequestPedestals();
  const onError = useSaveErrorToast();
  return (
    <Button
      label={t('putOnPedestal')}
      icon={Spotlight}
      onPress={() =>
        requestPedestals.mutate(
          { exhibitIds: [exhibitId], region },
          { onSuccess: () => onRequested?.(), onError },
        )
      }
      {...buttonProps}
    />
  );
}
