import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { useTheme } from './useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorName;
  /** Overrides `tone`, for category colours. */
  color?: string;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'textPrimary',
  color,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={color ?? colors[tone]} strokeWidth={1.6} />
    </View>
  );
}
