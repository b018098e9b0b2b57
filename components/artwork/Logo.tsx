import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';

/** In a 24 × 24 box. A path without `strokeWidth` is filled. */
const LOGO_PATHS: readonly { d: string; strokeWidth?: number }[] = [
  { d: 'M10.7 1.9a1.3 1.3 0 0 0 2.6 0a1.3 1.3 0 0 0-2.6 0', strokeWidth: 1 },
  { d: 'M4.5 21V10.8a7.5 7.5 0 0 1 15 0V21', strokeWidth: 1.1 },
  { d: 'M10 8h4l2.2 4.6H7.8zM11.2 13.4h1.6v1.2a2.9 2.9 0 1 1-1.6 0z' },
  { d: 'M3 21.8h18', strokeWidth: 2 },
];

interface LogoProps {
  size?: number;
  color?: string;
}

export function Logo({ size = 26, color }: LogoProps): ReactNode {
  const { colors } = useTheme();
  const logoColor = color ?? colors.emphasis;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {LOGO_PATHS.map(({ d, strokeWidth = 0 }) => (
        <Path
          key={d}
          d={d}
          fill={strokeWidth === 0 ? logoColor : 'none'}
          stroke={logoColor}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
