import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface AdjustButtonProps {
  exhibitId: string;
  variant: 'filled' | 'plainLight';
}

export function AdjustButton({ exhibitId, variant }: AdjustButtonProps): ReactNode {
  const { t } = useTranslation('pedestal');
  const navigation = useNavigation();
  return (
    <Button
      label={t('adjust.title')}
      icon={Crop}
      variant={variant}
      onPress={() => navigation.navigate('AdjustPedestal', { exhibitId })}
    />
  );
}
