import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet } from '@/components/ui/Sheet';

interface MessageSheetProps {
  isOpen: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  onClose: () => void;
}

export function MessageSheet({
  isOpen,
  icon,
  title,
  message,
  onClose,
}: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet label={title} hasCloseButton={false} isOpen={isOpen} onClose={onClose}>
      <View className="gap-2">
        <EmptyState illustration={<IconCircle icon={icon} />} title={title} hint={message} />
        <Button label={t('actions.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
