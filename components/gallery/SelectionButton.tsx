import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';

interface SelectionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export function SelectionButton({
  icon,
  label,
  onPress,
  isDestructive = false,
}: SelectionButtonProps): ReactNode {
  return (
    <PressableScale
      className="min-h-11 min-w-11 grow items-center justify-center gap-1 px-0.5"
      onPress={() => onPress()}
    >
      <Icon icon={icon} size={21} tone={isDestructive ? 'danger' : 'emphasis'} />
      <Text variant="tab" tone={isDestructive ? 'danger' : 'textPrimary'}>
        {label}
      </Text>
    </PressableScale>
  );
}
