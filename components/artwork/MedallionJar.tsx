import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/constants/artworkColors';
import { CATEGORY_COLORS } from '@/constants/theme';
import type { Category } from '@/domain/categories/category';

import { CATEGORY_ICONS } from './categoryIcons';
import { createOpacityStops, GradientPath } from './gradientShapes';
import type { PlinthGeometry } from './Plinth';
import { PositionedIcon } from './PositionedIcon';

// The origin is the centre of the plinth's surface.
const VIEW_BOX = { x: -54, y: -118, width: 108, height: 126 };

interface MedallionJarProps {
  category: Category;
  plinth: PlinthGeometry;
}

/** The category's icon on a brass stand under a bell jar, positioned on `plinth`. */
export function MedallionJar({ category, plinth }: MedallionJarProps): ReactNode {
  const { tint, foreground } = CATEGORY_COLORS.light[category];
  const { centerX, surfaceY, radius } = plinth;
  const scale = (radius * 2) / VIEW_BOX.width;
  return (
    <>
      <Svg
        width={VIEW_BOX.width * scale}
        height={VIEW_BOX.height * scale}
        viewBox={Object.values(VIEW_BOX).join(' ')}
        style={{ position: 'absolute', left: centerX - radius, top: surfaceY + VIEW_BOX.y * scale }}
      >
        <Circle cy={-110} r={5} fill={tint} fillOpacity={0.3} stroke={tint} />
        <GradientPath
          d="M-42 0V-63a42 42 0 0 1 84 0V0a42 5 0 0 1-84 0"
          direction="vertical"
          stops={createOpacityStops(tint, [0.1, 0.3])}
          stroke={tint}
          strokeOpacity={0.8}
        />
        <G fill="none" strokeWidth={2.4} strokeLinecap="round">
          <Path d="M-42 0a42 5 0 0 0 84 0" stroke={foreground} />
          <Path
            d="M-35-52v-11a35 35 0 0 1 17-30"
            stroke={ARTWORK_COLORS.white}
            strokeOpacity={0.6}
          />
          <Path d="M0-22V-2M-10-1h20" stroke={ARTWORK_COLORS.brass[2]} />
        </G>
        <Circle cy={-50} r={29} fill={tint} stroke={ARTWORK_COLORS.brass[0]} strokeWidth={2} />
      </Svg>
      <PositionedIcon
        icon={CATEGORY_ICONS[category]}
        centerX={centerX}
        centerY={surfaceY - 50 * scale}
        size={34 * scale}
        color={foreground}
        strokeWidth={1.1}
      />
    </>
  );
}
