import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useTheme } from '@/components/ui/useTheme';

export function CaptureButton(): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label={t('actions.capture')}
      className="absolute bottom-4 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: shadows.floating }}
      onPress={() => navigation.navigate('Capture')}
    >
      <Icon icon={Plus} size={26} tone="onPrimary" />
    </PressableScale>
  );
}
