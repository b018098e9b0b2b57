import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { Button } from '@/components/ui/Button';
import { useRemovePedestal } from '@/hooks/pedestal/usePedestal';

export function RemovePedestalButton({ exhibitId }: { exhibitId: string }): ReactNode {
  const { t } = useTranslation('pedestal');
  const navigation = useNavigation();
  const removePedestal = useRemovePedestal();
  const onError = useSaveErrorToast();
  return (
    <Button
      label={t('useOriginal')}
      icon={Undo}
      variant="plainLight"
      onPress={() =>
        removePedestal.mutate(exhibitId, { onSuccess: () => navigation.goBack(), onError })
      }
    />
  );
}
