import { type ReactElement, type ReactNode, useId } from 'react';
import {
  Defs,
  Ellipse,
  type EllipseProps,
  LinearGradient,
  Path,
  type PathProps,
  RadialGradient,
  Stop,
} from 'react-native-svg';

/** Stops without an `offset` are evenly spaced. */
type GradientStop = string | { color: string; opacity: number; offset?: number };

interface GradientProps {
  stops: readonly GradientStop[];
}

function renderStops(stops: readonly GradientStop[]): ReactElement[] {
  return stops.map((stop, index) => {
    const {
      color,
      opacity,
      offset = index / (stops.length - 1),
    } = typeof stop === 'string' ? { color: stop, opacity: 1 } : stop;
    return <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />;
  });
}

/** Returns stops of one `color` that pass through `opacities`. */
export function createOpacityStops(color: string, opacities: readonly number[]): GradientStop[] {
  return opacities.map((opacity) => ({ color, opacity }));
}

interface GradientPathProps extends GradientProps, PathProps {
  direction: 'horizontal' | 'vertical';
}

export function GradientPath({ stops, direction, ...pathProps }: GradientPathProps): ReactNode {
  const gradientId = useId();
  const isVertical = direction === 'vertical';
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2={isVertical ? 0 : 1} y2={isVertical ? 1 : 0}>
          {renderStops(stops)}
        </LinearGradient>
      </Defs>
      <Path {...pathProps} fill={`url(#${gradientId})`} />
    </>
  );
}

/** `stops` run from the centre to the edge. */
export function GradientEllipse({
  stops,
  ...ellipseProps
}: GradientProps & EllipseProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>{renderStops(stops)}</RadialGradient>
      </Defs>
      <Ellipse {...ellipseProps} fill={`url(#${gradientId})`} />
    </>
  );
}
