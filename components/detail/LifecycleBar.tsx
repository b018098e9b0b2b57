import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';

const MARKER_RADIUS = 7;
const MARKER_SPACING = 15;
const BAR_Y = 8;
const LEADER_Y = 22;
const LEADER_END_Y = 30;
const LEADER_CORNER_RADIUS = 4;

/** A line from below the marker at `startX` to above the label at `endX`, with rounded corners. */
function createLeaderPath(startX: number, endX: number): string {
  const radius = Math.min(LEADER_CORNER_RADIUS, Math.abs(endX - startX) / 2);
  const stepX = Math.sign(endX - startX) * radius;
  return [
    `M${startX} ${BAR_Y}V${LEADER_Y - radius}q0 ${radius} ${stepX} ${radius}`,
    `H${endX - stepX}q${stepX} 0 ${stepX} ${radius}V${LEADER_END_Y}`,
  ].join('');
}

interface LifecycleBarProps {
  hasBoughtDate: boolean;
  lastUsedFraction: number | null;
  /** Joins the marker of the last use to a label centred below the bar. */
  hasLeader: boolean;
}

function LifecycleShapes({
  hasBoughtDate,
  lastUsedFraction,
  hasLeader,
  width,
}: LifecycleBarProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const startX = MARKER_RADIUS;
  const endX = width - MARKER_RADIUS;
  // The scale spans the gap between the outer markers, so that equal dates do not overlap.
  const minX = hasBoughtDate ? startX + MARKER_SPACING : startX;
  const lastUsedX = minX + (endX - MARKER_SPACING - minX) * (lastUsedFraction ?? 0);
  const tickStartX = lastUsedX + MARKER_RADIUS + 4;
  const tickLength = Math.max(0, endX - MARKER_RADIUS - 3 - tickStartX);
  return (
    <>
      {lastUsedFraction === null ? (
        <Path d={`M${startX} ${BAR_Y}H${endX}`} stroke={colors.chartMuted} strokeWidth={2} />
      ) : (
        <>
          {hasLeader && (
            <Path
              d={createLeaderPath(lastUsedX, width / 2)}
              fill="none"
              stroke={colors.chartMuted}
            />
          )}
          <Path d={`M${startX} ${BAR_Y}H${lastUsedX}`} stroke={colors.primary} strokeWidth={8} />
          <Path
            d={`M${tickStartX} ${BAR_Y}h${tickLength}`}
            stroke={colors.chartMuted}
            strokeWidth={9}
            strokeDasharray="1.5 3.5"
          />
          <Circle
            cx={lastUsedX}
            cy={BAR_Y}
            r={MARKER_RADIUS - 1}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        </>
      )}
      {hasBoughtDate && <Circle cx={startX} cy={BAR_Y} r={MARKER_RADIUS} fill={colors.primary} />}
      <Circle cx={endX} cy={BAR_Y} r={MARKER_RADIUS} fill={colors.emphasis} />
    </>
  );
}

/** To scale: solid while used, ticks while untouched, and a thin line when that is unknown. */
export function LifecycleBar(props: LifecycleBarProps): ReactNode {
  const [width, setWidth] = useState(0);
  const height = props.hasLeader ? LEADER_END_Y : LEADER_Y;
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <LifecycleShapes width={width} {...props} />
        </Svg>
      )}
    </View>
  );
}
