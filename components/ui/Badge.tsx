import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANT_CLASSES = {
  muted: 'min-h-6 bg-surfaceMuted',
  surface: 'min-h-7 border border-border bg-surface',
};

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Badge({ label, icon, variant = 'muted' }: BadgeProps): ReactNode {
  const tone = variant === 'surface' ? 'primary' : 'textPrimary';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 ${VARIANT_CLASSES[variant]}`}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="footnote" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
