import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createOpacityStops, GradientEllipse } from '@/components/artwork/gradientShapes';
import type { PlinthGeometry } from '@/components/artwork/Plinth';
import { ARTWORK_COLORS } from '@/constants/artworkColors';
import { fitSize } from '@/domain/geometry/size';

import { MediaImage } from './MediaImage';
import { useImageAspectRatio } from './useImageAspectRatio';

// Lengths in plinth radii. The baseline lies in front of the surface's centre, because the lowest
// point of a photographed object is its front edge.
const MAX_WIDTH_RATIO = 1.6;
export const MAX_CUTOUT_HEIGHT_RATIO = 1.95;
const BASELINE_OFFSET_RATIO = 0.06;
const SHADOW_HEIGHT_RATIO = 0.2;

const SHADOW_STOPS = createOpacityStops(ARTWORK_COLORS.plinthShadow, [0.6, 0.5, 0.22, 0]);

interface StandingCutoutProps {
  fileName: string;
  plinth: PlinthGeometry;
  onLoadEnd?: () => void;
}

/** Positions a cut-out of any proportions, with its contact shadow, on the surface of `plinth`. */
export function StandingCutout({ fileName, plinth, onLoadEnd }: StandingCutoutProps): ReactNode {
  const { aspectRatio, handleLoad } = useImageAspectRatio();
  const { centerX, surfaceY, radius } = plinth;
  const bounds = { width: radius * MAX_WIDTH_RATIO, height: radius * MAX_CUTOUT_HEIGHT_RATIO };
  const shadowHeight = radius * SHADOW_HEIGHT_RATIO;
  return (
    <View
      style={{
        position: 'absolute',
        left: centerX - radius,
        top: surfaceY + radius * BASELINE_OFFSET_RATIO - bounds.height,
        width: radius * 2,
        alignItems: 'center',
      }}
    >
      {aspectRatio !== null && (
        <Svg
          width={radius * 2}
          height={shadowHeight}
          style={{ position: 'absolute', top: bounds.height - shadowHeight * 0.62 }}
        >
          <GradientEllipse
            cx={radius}
            cy={shadowHeight / 2}
            rx={fitSize(aspectRatio, bounds).width * 0.58}
            ry={shadowHeight / 2}
            stops={SHADOW_STOPS}
          />
        </Svg>
      )}
      <MediaImage
        fileName={fileName}
        style={bounds}
        contentFit="contain"
        contentPosition="bottom center"
        onLoad={handleLoad}
        onLoadEnd={onLoadEnd}
      />
    </View>
  );
}
