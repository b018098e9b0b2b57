import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  plain: { fillClass: 'bg-transparent', tone: 'textPrimary', size: 24 },
  subtle: { fillClass: 'bg-transparent', tone: 'textSecondary', size: 20 },
  surface: { fillClass: 'bg-surface', tone: 'textPrimary', size: 22 },
  onDark: { fillClass: 'bg-pedestalControl', tone: 'onPedestal', size: 22 },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { fillClass, tone, size } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${fillClass}`}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Icon icon={icon} size={size} tone={tone} />
    </PressableScale>
  );
}
