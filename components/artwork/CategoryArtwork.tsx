import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';
import type { Category } from '@/domain/categories/category';
import type { Size } from '@/domain/geometry/size';

import { getArtworkPalette } from './artworkPalette';
import { CATEGORY_ICONS } from './categoryIcons';
import { ENCLOSURE_BOUNDS, selectEnclosure } from './enclosures';
import { type ArtworkLayerProps, MotifFill } from './MotifFill';
import { PositionedIcon } from './PositionedIcon';

const MIN_ENCLOSURE_SIZE = 80;
const ENCLOSED_ICON_SIZE = 48;
const FLOOR_Y = 130;

function CircleLayers({ category, palette, width, height }: ArtworkLayerProps): ReactNode {
  const radius = Math.min(width, height) * 0.37;
  return (
    <>
      <Svg width={width} height={height}>
        <MotifFill category={category} palette={palette} width={width} height={height} />
        <Circle
          cx={width / 2}
          cy={height / 2}
          r={radius}
          fill={palette.glass}
          stroke={palette.frame}
          strokeWidth={0.6}
        />
      </Svg>
      <PositionedIcon
        icon={CATEGORY_ICONS[category]}
        centerX={width / 2}
        centerY={height / 2}
        size={radius * 1.1}
        color={palette.foreground}
        strokeWidth={1.4}
      />
    </>
  );
}

function EnclosureLayers({
  category,
  palette,
  width,
  height,
  exhibitNumber,
}: ArtworkLayerProps & { exhibitNumber: number }): ReactNode {
  const { Shape, iconCenterY, hasFloor } = selectEnclosure(exhibitNumber);
  const scale = Math.min(width / ENCLOSURE_BOUNDS.width, height / ENCLOSURE_BOUNDS.height);
  const viewBox = { width: width / scale, height: height / scale };
  const offsetY = (viewBox.height - ENCLOSURE_BOUNDS.height) / 2;
  return (
    <>
      <Svg width={width} height={height} viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}>
        <MotifFill category={category} palette={palette} {...viewBox} />
        {hasFloor && <Rect y={offsetY + FLOOR_Y} fill={palette.floor} {...viewBox} />}
        <G transform={`translate(${viewBox.width / 2} ${offsetY})`}>
          <Shape palette={palette} />
        </G>
      </Svg>
      <PositionedIcon
        icon={CATEGORY_ICONS[category]}
        centerX={width / 2}
        centerY={(offsetY + iconCenterY) * scale}
        size={ENCLOSED_ICON_SIZE * scale}
        color={palette.foreground}
      />
    </>
  );
}

interface CategoryArtworkProps extends Size {
  category: Category;
  /** Selects the enclosure. Without it, and in small sizes, the enclosure is a circle. */
  exhibitNumber?: number;
}

export const CategoryArtwork = memo(function CategoryArtwork({
  category,
  exhibitNumber,
  width,
  height,
}: CategoryArtworkProps): ReactNode {
  const palette = getArtworkPalette(category, useTheme().colorScheme);
  const layerProps = { category, palette, width, height };
  return (
    <View aria-hidden style={{ width, height, backgroundColor: palette.tint }}>
      {exhibitNumber === undefined || Math.min(width, height) < MIN_ENCLOSURE_SIZE ? (
        <CircleLayers {...layerProps} />
      ) : (
        <EnclosureLayers exhibitNumber={exhibitNumber} {...layerProps} />
      )}
    </View>
  );
});
