import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface PositionedIconProps {
  icon: LucideIcon;
  centerX: number;
  centerY: number;
  size: number;
  color: string;
  strokeWidth?: number;
}

/** Draws an icon over an illustration. An icon is an `Svg` root, so it cannot be one of its shapes. */
export function PositionedIcon({
  icon: Icon,
  centerX,
  centerY,
  size,
  color,
  strokeWidth = 0.9,
}: PositionedIconProps): ReactNode {
  return (
    <View style={{ position: 'absolute', left: centerX - size / 2, top: centerY - size / 2 }}>
      <Icon size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
