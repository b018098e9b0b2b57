// Widgets cannot mount react-native-svg, so their artwork is SVG text. Android draws it directly;
// plugins/withIosWidgetAssets.ts puts it in the iOS widget's asset catalogue.
import { ARTWORK_COLORS } from '../constants/artworkColors';
import { createMotifStrokes } from '../constants/categoryMotifs';
import { CATEGORY_COLORS, COLORS, type ColorScheme } from '../constants/theme';
import type { Category } from '../domain/categories/category';
import type { Size } from '../domain/geometry/size';

interface ViewBox extends Size {
  x: number;
  y: number;
}

const MOTIF_OPACITY = 0.13;

// A scene's subject fills this box, with x = 0 at its centre. The background extends around it.
const SUBJECT_SIZE: Size = { width: 190, height: 156 };

function getViewBox(size: Size): ViewBox {
  const scale = Math.max(SUBJECT_SIZE.width / size.width, SUBJECT_SIZE.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: -width / 2, y: (SUBJECT_SIZE.height - height) / 2, width, height };
}

function createSvg(size: Size, { x, y, width, height }: ViewBox, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
    width="${size.width}" height="${size.height}" viewBox="${x} ${y} ${width} ${height}">${content}</svg>`;
}

function createBackground({ x, y, width, height }: ViewBox, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

function createStops(colors: readonly string[], opacities: readonly number[] = []): string {
  return colors
    .map((color, index) => {
      const offset = index / (colors.length - 1);
      return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacities[index] ?? 1}"/>`;
    })
    .join('');
}

function createMotif(category: Category, viewBox: ViewBox): string {
  const paths = createMotifStrokes(category, viewBox).map(
    ({ d, strokeWidth, opacity }) =>
      `<path d="${d}" stroke-width="${strokeWidth}" stroke-opacity="${opacity * MOTIF_OPACITY}"/>`,
  );
  return `<g transform="translate(${viewBox.x} ${viewBox.y})">${paths.join('')}</g>`;
}

export function createLogoSvg(colorScheme: ColorScheme): string {
  const color = COLORS[colorScheme].emphasis;
  const viewBox = { x: 0, y: 0, width: 24, height: 24 };
  return createSvg(
    viewBox,
    viewBox,
    `<g fill="none" stroke="${color}" stroke-linecap="round">
      <circle cx="12" cy="1.9" r="1.3"/>
      <path d="M4.5 21V10.8a7.5 7.5 0 0 1 15 0V21" stroke-width="1.1"/>
      <path d="M3 21.8h18" stroke-width="2"/>
    </g>
    <path d="M10 8h4l2.2 4.6H7.8zM11.2 13.4h1.6v1.2a2.9 2.9 0 1 1-1.6 0z" fill="${color}"/>`,
  );
}

/** `iconMarkup` is the content of a 24-unit Lucide icon. */
export function createBellJarSvg(
  size: Size,
  category: Category,
  colorScheme: ColorScheme,
  iconMarkup = '',
): string {
  const { tint, foreground } = CATEGORY_COLORS[colorScheme][category];
  const glassOpacity = colorScheme === 'dark' ? 0.08 : 0.55;
  const viewBox = getViewBox(size);
  return createSvg(
    size,
    viewBox,
    `${createBackground(viewBox, tint)}
    <g fill="none" stroke="${foreground}">${createMotif(category, viewBox)}</g>
    <path d="M-43 131V67a43 43 0 0 1 86 0v64z" fill="${tint}"/>
    <g fill="${ARTWORK_COLORS.glass}" fill-opacity="${glassOpacity}" stroke="${foreground}" stroke-opacity="0.7" stroke-width="1.3">
      <circle cy="19" r="5"/>
      <path d="M-43 131V67a43 43 0 0 1 86 0v64z"/>
    </g>
    <rect x="-53" y="131" width="106" height="8" rx="3" fill="${foreground}"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-36 78V67a36 36 0 0 1 17-30.5M-36 85v5" stroke="${ARTWORK_COLORS.glass}" stroke-opacity="${glassOpacity + 0.3}" stroke-width="2.2"/>
      <g transform="translate(-26.4 60) scale(2.2)" stroke="${foreground}" stroke-width="0.9">${iconMarkup}</g>
    </g>`,
  );
}

/** `cutoutUri` is a data URI. Without it the plinth is empty. */
export function createPedestalSvg(size: Size, cutoutUri?: string): string {
  const { beam, glow, plinthEdge, plinthFlute, plinthShadow, plinthShaft, plinthSurface } =
    ARTWORK_COLORS;
  const viewBox = getViewBox(size);
  const shaft = `x="-74" y="126" width="148" height="${viewBox.height}"`;
  const flutes = [-66, -56, -44, -30, -15, 0, 15, 30, 44, 56, 66]
    .map((x) => `M${x} 126v${viewBox.height}`)
    .join('');
  // targets/widget/ExhibitPicture.swift positions the cut-out in the same box.
  const cutout = cutoutUri
    ? `<image x="-70" y="22" width="140" height="108" preserveAspectRatio="xMidYMax meet" xlink:href="${cutoutUri}"/>`
    : '';
  return createSvg(
    size,
    viewBox,
    `<defs>
      <radialGradient id="glow">${createStops(glow, [0.85, 0.5, 0])}</radialGradient>
      <radialGradient id="surface">${createStops(plinthSurface)}</radialGradient>
      <radialGradient id="contact">${createStops([plinthShadow, plinthShadow], [0.45, 0])}</radialGradient>
      <linearGradient id="beam" x2="0" y2="1">${createStops([beam, beam, beam], [0, 0.09, 0])}</linearGradient>
      <linearGradient id="shade" x2="0" y2="1">${createStops([plinthShadow, plinthShadow], [0.6, 0])}</linearGradient>
      <linearGradient id="shaft">${createStops(plinthShaft)}</linearGradient>
      <linearGradient id="edge">${createStops(plinthEdge)}</linearGradient>
    </defs>
    ${createBackground(viewBox, COLORS.light.pedestalBackground)}
    <circle cy="70" r="190" fill="url(#glow)"/>
    <path d="M-14 ${viewBox.y}H14L96 170H-96z" fill="url(#beam)"/>
    <path d="M-24 ${viewBox.y}H24L118 170H-118z" fill="url(#beam)"/>
    <rect ${shaft} fill="url(#shaft)"/>
    <path d="${flutes}" stroke="${plinthFlute}" stroke-opacity="0.15" stroke-width="4"/>
    <rect x="-74" y="126" width="148" height="50" fill="url(#shade)"/>
    <path d="M-82 126v8a82 14 0 0 0 164 0v-8z" fill="url(#edge)"/>
    <ellipse cy="126" rx="82" ry="14" fill="url(#surface)"/>
    <ellipse cy="129" rx="62" ry="7" fill="url(#contact)"/>
    ${cutout}`,
  );
}

/** `photoUri` is a data URI. SVG crops a photo to fill `size`; `ImageWidget` would stretch it. */
export function createPhotoSvg(size: Size, photoUri: string): string {
  return createSvg(
    size,
    { x: 0, y: 0, ...size },
    `<image width="${size.width}" height="${size.height}" preserveAspectRatio="xMidYMid slice" xlink:href="${photoUri}"/>`,
  );
}
