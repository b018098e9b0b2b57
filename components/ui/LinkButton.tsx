import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  /** Drawn after the label. */
  icon?: LucideIcon;
  variant?: 'label' | 'button';
  tone?: ColorName;
}

export function LinkButton({
  label,
  onPress,
  icon,
  variant = 'label',
  tone = 'emphasis',
}: LinkButtonProps): ReactNode {
  return (
    <PressableScale
      className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1"
      onPress={() => onPress()}
    >
      <Text variant={variant} tone={tone} className="shrink">
        {label}
      </Text>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
    </PressableScale>
  );
}
