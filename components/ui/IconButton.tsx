import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const FILL_CLASSES = { plain: '', surface: 'bg-surface', onDark: 'bg-pedestalControl' };

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FILL_CLASSES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <PressableScale
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${FILL_CLASSES[variant]}`}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Icon icon={icon} size={22} tone={variant === 'onDark' ? 'onPedestal' : 'textPrimary'} />
    </PressableScale>
  );
}
