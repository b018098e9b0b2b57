import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';
import type { Size } from '@/domain/geometry/size';
import type { PhotoRegion } from '@/domain/pedestals/pedestal';
import {
  moveRegion,
  type RegionCorner,
  type RegionOffset,
  resizeRegion,
} from '@/domain/pedestals/photoRegion';

import { useRegionAccessibility } from './useRegionAccessibility';

/** Half of a handle's touch target. The frame's view extends this far beyond the photo. */
const HANDLE_RADIUS = 22;

const CORNERS: readonly RegionCorner[] = [
  { horizontalEdge: 'left', verticalEdge: 'top' },
  { horizontalEdge: 'right', verticalEdge: 'top' },
  { horizontalEdge: 'left', verticalEdge: 'bottom' },
  { horizontalEdge: 'right', verticalEdge: 'bottom' },
];

interface Translation {
  translationX: number;
  translationY: number;
}

interface RegionFrameProps {
  region: PhotoRegion;
  /** The size of the photo, which is centred in the same parent. */
  photoSize: Size;
  onChange: (region: PhotoRegion) => void;
}

export function RegionFrame({ region, photoSize, onChange }: RegionFrameProps): ReactNode {
  const { colors } = useTheme();
  const accessibilityProps = useRegionAccessibility(region, onChange);
  const [draggedRegion, setDraggedRegion] = useState<PhotoRegion | null>(null);

  const { x, y, width, height } = draggedRegion ?? region;
  const edges = {
    left: x * photoSize.width,
    top: y * photoSize.height,
    right: (x + width) * photoSize.width,
    bottom: (y + height) * photoSize.height,
  };
  const photoPath = `M0 0H${photoSize.width}V${photoSize.height}H0z`;
  const regionPath = `M${edges.left} ${edges.top}H${edges.right}V${edges.bottom}H${edges.left}z`;

  function createDragGesture(
    testId: string,
    applyOffset: (offset: RegionOffset) => PhotoRegion,
  ): PanGesture {
    const applyTranslation = ({ translationX, translationY }: Translation): PhotoRegion =>
      applyOffset({ x: translationX / photoSize.width, y: translationY / photoSize.height });
    return Gesture.Pan()
      .withTestId(testId)
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedRegion(applyTranslation(event)))
      .onEnd((event) => onChange(applyTranslation(event)))
      .onFinalize(() => setDraggedRegion(null));
  }

  return (
    <View style={{ padding: HANDLE_RADIUS, margin: -HANDLE_RADIUS }}>
      <Svg aria-hidden {...photoSize}>
        <Path
          d={photoPath + regionPath}
          fillRule="evenodd"
          fill={colors.pedestalBackground}
          fillOpacity={0.65}
        />
      </Svg>
      <GestureDetector gesture={createDragGesture('move', (offset) => moveRegion(region, offset))}>
        <View
          collapsable={false}
          className="absolute border-2 border-onPedestal"
          style={{
            left: HANDLE_RADIUS + edges.left,
            top: HANDLE_RADIUS + edges.top,
            width: edges.right - edges.left,
            height: edges.bottom - edges.top,
          }}
          {...accessibilityProps}
        />
      </GestureDetector>
      {CORNERS.map((corner) => {
        const cornerName = `${corner.verticalEdge}-${corner.horizontalEdge}`;
        return (
          <GestureDetector
            key={cornerName}
            gesture={createDragGesture(cornerName, (offset) =>
              resizeRegion(region, corner, offset),
            )}
          >
            <View
              aria-hidden
              collapsable={false}
              className="absolute h-11 w-11 items-center justify-center"
              style={{ left: edges[corner.horizontalEdge], top: edges[corner.verticalEdge] }}
            >
              <View className="h-5 w-5 rounded-full border-2 border-pedestalBackground bg-onPedestal" />
            </View>
          </GestureDetector>
        );
      })}
    </View>
  );
}
