import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { Button } from '@/components/ui/Button';
import { useRemovePedestal } from '@/hooks/pedestal/usePedestal';
import { useIsJustMounted } from '@/hooks/useIsJustMounted';

export function RemovePedestalButton({ exhibitId }: { exhibitId: string }): ReactNode {
  // The second tap of a double tap on the previous screen's button reaches this one.
  const isJustMounted = useIsJustMounted();
  const { t } = useTranslation('pedestal');
  const navigation = useNavigation();
  const removePedestal = useRemovePedestal();
  const onError = useSaveErrorToast();
  return (
    <Button
      label={t('useOriginal')}
      icon={Undo}
      isDisabled={isJustMounted}
      variant="plainLight"
      onPress={() =>
        removePedestal.mutate(exhibitId, { onSuccess: () => navigation.goBack(), onError })
      }
    />
  );
}
