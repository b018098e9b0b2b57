import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { ArtworkPalette } from './artworkPalette';
import { createOpacityStops, GradientEllipse, GradientPath } from './gradientShapes';

/** Enclosures are drawn in a box of this size, with x = 0 at its centre and y = 0 at its top. */
export const ENCLOSURE_BOUNDS = { width: 130, height: 156 };

interface EnclosureProps {
  palette: ArtworkPalette;
}

function getGlassStops({ glass, glassShade }: ArtworkPalette): string[] {
  return [glass, glass, glassShade];
}

function BellJar({ palette }: EnclosureProps): ReactNode {
  return (
    <>
      <GradientEllipse
        cy={141}
        rx={64}
        ry={5}
        stops={createOpacityStops(palette.shadow, [0.4, 0])}
      />
      <Circle cy={19} r={5} fill={palette.glass} stroke={palette.frame} />
      <GradientPath
        d="M-43 131V67a43 43 0 0 1 86 0v64z"
        direction="vertical"
        stops={getGlassStops(palette)}
        stroke={palette.frame}
      />
      <Path
        d="M-36 78V67a36 36 0 0 1 17-30.5M-36 85v5"
        fill="none"
        stroke={palette.reflection}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Rect x={-48} y={129} width={96} height={5} rx={2.5} fill={palette.frame} />
      <Rect x={-53} y={133} width={106} height={7} rx={2.5} fill={palette.base} />
      <GradientEllipse
        cy={121}
        rx={24}
        ry={3}
        stops={createOpacityStops(palette.shadow, [0.25, 0])}
      />
    </>
  );
}

function DisplayCase({ palette }: EnclosureProps): ReactNode {
  return (
    <>
      <GradientEllipse
        cy={145}
        rx={62}
        ry={4}
        stops={createOpacityStops(palette.shadow, [0.3, 0])}
      />
      <Path
        d="M-50 31l11-12h78l11 12z"
        fill={palette.glassShade}
        stroke={palette.frame}
        strokeLinejoin="round"
      />
      <GradientPath
        d="M-50 31H50v80H-50z"
        direction="vertical"
        stops={getGlassStops(palette)}
        stroke={palette.frame}
      />
      <Path
        d="M-39 19v84h78V19M-39 103l-11 8M39 103l11 8"
        fill="none"
        stroke={palette.frame}
        strokeWidth={0.5}
        strokeOpacity={0.5}
      />
      <Path
        d="M-45 50l14-14M-45 58l7-7"
        stroke={palette.reflection}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M-47 120h7l-4 25h-3zM47 120h-7l4 25h3z" fill={palette.frame} />
      <Rect x={-54} y={110} width={108} height={11} rx={2.5} fill={palette.base} />
      <Rect x={-9} y={113.5} width={18} height={4} rx={1} fill={palette.plate} />
    </>
  );
}

function OvalFrame({ palette }: EnclosureProps): ReactNode {
  return (
    <>
      <Path d="M-20 32L0 12L20 32" fill="none" stroke={palette.frame} strokeWidth={0.9} />
      <Circle cy={12} r={2.3} fill={palette.foreground} />
      <Ellipse cx={1.5} cy={87} rx={49} ry={58} fill={palette.shadow} fillOpacity={0.16} />
      <Ellipse cy={83} rx={48} ry={58} fill={palette.frame} />
      <Ellipse
        cy={83}
        rx={45}
        ry={55}
        fill="none"
        stroke={palette.glass}
        strokeWidth={1.9}
        strokeDasharray="0.01 4.364"
        strokeLinecap="round"
      />
      <GradientPath
        d="M-42 83a42 52 0 0 1 84 0a42 52 0 0 1-84 0"
        direction="vertical"
        stops={getGlassStops(palette)}
      />
      <Ellipse cy={83} rx={38} ry={48} fill="none" stroke={palette.frame} strokeWidth={0.4} />
    </>
  );
}

interface Enclosure {
  name: 'bellJar' | 'displayCase' | 'ovalFrame';
  Shape: (props: EnclosureProps) => ReactNode;
  iconCenterY: number;
  hasFloor: boolean;
}

/** Consecutive values of `exhibitNumber` get different enclosures. */
export function selectEnclosure(exhibitNumber: number): Enclosure {
  switch (exhibitNumber % 3) {
    case 0:
      return { name: 'bellJar', Shape: BellJar, iconCenterY: 87, hasFloor: true };
    case 1:
      return { name: 'displayCase', Shape: DisplayCase, iconCenterY: 69, hasFloor: true };
    default:
      return { name: 'ovalFrame', Shape: OvalFrame, iconCenterY: 83, hasFloor: false };
  }
}
