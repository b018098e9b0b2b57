import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';
import { ARTWORK_COLORS } from '@/constants/artworkColors';

import { createOpacityStops, GradientEllipse, GradientPath } from './gradientShapes';
import { PositionedIcon } from './PositionedIcon';

const VIEW_BOX_SIZE = 200;
const SIZE_RANGE = { min: 124, max: 240 };
const COMPACT_SIZE_RATIO = 0.8;
// The headers, text and buttons around the illustration, at the default font scale.
const RESERVED_HEIGHT = 340;

const LEAF_TRANSFORMS = [
  'translate(-1 -10) rotate(-66)',
  'translate(-2.6 -18) rotate(22)',
  'translate(-4.9 -26) rotate(-66)',
  'translate(-7.8 -34) rotate(22)',
  'translate(-11.3 -42) rotate(-66)',
  'translate(-15.5 -50) rotate(22)',
  'translate(-20.3 -58) rotate(-28)',
];

function OliveBranch({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0 0Q-4-30-20-58" fill="none" stroke={ARTWORK_COLORS.stem} />
      {LEAF_TRANSFORMS.map((leafTransform, index) => (
        <Path
          key={leafTransform}
          transform={leafTransform}
          d="M0 0Q-6-9 0-20Q6-9 0 0"
          fill={ARTWORK_COLORS.leaves[index % ARTWORK_COLORS.leaves.length]}
        />
      ))}
    </G>
  );
}

interface BellJarIllustrationProps {
  /** For a screen that has more to show than a message and a button. */
  isCompact?: boolean;
  /** Stands under the jar. */
  icon?: LucideIcon;
  /** SVG shapes under the jar, in a 200 × 200 box where the jar's floor is at y = 159. */
  children?: ReactNode;
}

/** Shrinks on a short screen and with large text, to keep the next step in view. */
export function BellJarIllustration({
  isCompact = false,
  icon,
  children,
}: BellJarIllustrationProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const fullSize = clamp(
    (height - RESERVED_HEIGHT * fontScale) / 2,
    SIZE_RANGE.min,
    SIZE_RANGE.max,
  );
  const size = Math.round(isCompact ? fullSize * COMPACT_SIZE_RATIO : fullSize);
  const isDark = colorScheme === 'dark';
  const glassOpacity = isDark ? 0.1 : 0.7;
  const shadowColor = isDark ? ARTWORK_COLORS.black : colors.emphasis;
  const haloStops = isDark
    ? createOpacityStops(colors.emphasis, [0.12, 0.07, 0])
    : createOpacityStops(colors.header, [1, 0.6, 0]);
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <GradientPath
          d="M8 100a92 92 0 0 1 184 0a92 92 0 0 1-184 0"
          direction="vertical"
          stops={haloStops}
        />
        <GradientEllipse
          cx={100}
          cy={180}
          rx={92}
          ry={7}
          stops={createOpacityStops(shadowColor, [0.35, 0])}
        />
        <OliveBranch transform="translate(37 172) scale(0.9)" />
        <OliveBranch transform="translate(163 172) scale(-0.9 0.9)" />
        <G stroke={colors.borderStrong} strokeWidth={0.9}>
          <Circle cx={100} cy={23} r={7.5} fill={ARTWORK_COLORS.glass} fillOpacity={glassOpacity} />
          <GradientPath
            d="M50 162V81a50 50 0 0 1 100 0v81z"
            direction="vertical"
            stops={createOpacityStops(ARTWORK_COLORS.glass, [glassOpacity, glassOpacity * 0.45])}
          />
        </G>
        <Path
          d="M60 78a40 40 0 0 1 20-31.6"
          fill="none"
          stroke={ARTWORK_COLORS.white}
          strokeOpacity={isDark ? 0.3 : 0.85}
          strokeWidth={3.4}
          strokeLinecap="round"
        />
        {children}
        <GradientPath
          d="M46 159h108a4.5 4.5 0 0 1 0 9H46a4.5 4.5 0 0 1 0-9"
          direction="horizontal"
          stops={ARTWORK_COLORS.brass}
        />
        <GradientPath
          d="M40 166h120q5 0 5 5v3q0 5-5 5H40q-5 0-5-5v-3q0-5 5-5"
          direction="horizontal"
          stops={ARTWORK_COLORS.wood}
        />
      </Svg>
      {icon && (
        <PositionedIcon
          icon={icon}
          centerX={size / 2}
          centerY={109 * scale}
          size={50 * scale}
          color={colors.emphasis}
        />
      )}
    </View>
  );
}
