// No runtime imports: Tailwind, the app config and the widgets also read this file.
import type { Category } from '@/domain/categories/category';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4ECDC',
  header: '#E4D4B6',
  surface: '#FFFCF6',
  surfaceMuted: '#EDE2CC',
  border: '#E2D5BC',
  borderStrong: '#917C5C',
  textPrimary: '#2E261E',
  textSecondary: '#645544',
  emphasis: '#7C5030',
  primary: '#535E42',
  onPrimary: '#FFFCF6',
  primaryMuted: '#E1E4CD',
  danger: '#983A2C',
  dangerMuted: '#F8E4DA',
  chartMuted: '#AB8D5F',
  pedestalBackground: '#22281D',
  onPedestal: '#F6EEDC',
  onPedestalSecondary: '#D6C49E',
  scrim: '#1E171099',
  pedestalControl: '#F6EEDC1F',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, `#${string}`>;

const DARK_COLORS: Colors = {
  background: '#181512',
  header: '#2A2219',
  surface: '#27221C',
  surfaceMuted: '#352D24',
  border: '#3D3429',
  borderStrong: '#8A7A62',
  textPrimary: '#F2E9D8',
  textSecondary: '#BCAE98',
  emphasis: '#DCB185',
  primary: '#B7C69F',
  onPrimary: '#1C2214',
  primaryMuted: '#2D3324',
  danger: '#F0A08F',
  dangerMuted: '#40241E',
  chartMuted: '#8C7655',
  pedestalBackground: '#22281D',
  onPedestal: '#F6EEDC',
  onPedestalSecondary: '#D6C49E',
  scrim: '#000000A6',
  pedestalControl: '#F6EEDC1F',
  transparent: '#00000000',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type CategoryColors = Record<Category, { tint: string; foreground: string }>;

export const CATEGORY_COLORS: Record<ColorScheme, CategoryColors> = {
  light: {
    clothing: { tint: '#EBCDBD', foreground: '#84402A' },
    shoes: { tint: '#E3CFAF', foreground: '#6C4A20' },
    electronics: { tint: '#C9D5DA', foreground: '#35525F' },
    books: { tint: '#DFC6C4', foreground: '#78363C' },
    kitchen: { tint: '#D0D9BC', foreground: '#46562B' },
    furniture: { tint: '#DAC8B6', foreground: '#63452D' },
    toys: { tint: '#ECDBAE', foreground: '#6F5210' },
    beauty: { tint: '#E6D0DB', foreground: '#743C5B' },
    stationery: { tint: '#D0D2DD', foreground: '#42476F' },
    decor: { tint: '#C4D9D0', foreground: '#2C574B' },
    digital: { tint: '#D9D0E4', foreground: '#56427A' },
    other: { tint: '#DAD6CA', foreground: '#555040' },
  },
  dark: {
    clothing: { tint: '#47302A', foreground: '#EDB9A2' },
    shoes: { tint: '#413424', foreground: '#E2C493' },
    electronics: { tint: '#29363C', foreground: '#AECAD6' },
    books: { tint: '#432B2D', foreground: '#E8B4B6' },
    kitchen: { tint: '#303826', foreground: '#C0D19F' },
    furniture: { tint: '#3C3027', foreground: '#DABDA1' },
    toys: { tint: '#43391D', foreground: '#EBD085' },
    beauty: { tint: '#3F2C38', foreground: '#E4B7D0' },
    stationery: { tint: '#2F3145', foreground: '#BCC1E6' },
    decor: { tint: '#253933', foreground: '#A6D2C2' },
    digital: { tint: '#352E45', foreground: '#CDBDE8' },
    other: { tint: '#36342D', foreground: '#CFC9B7' },
  },
};

/** Values for the `boxShadow` style. */
export interface Shadows {
  card?: string;
  exhibitCard?: string;
  floating: string;
}

export const SHADOWS: Record<ColorScheme, Shadows> = {
  light: {
    card: '0 4px 12px #7C503014',
    exhibitCard: '0 4px 12px #7C503014, 0 1px 2px #7C50301F',
    floating: '0 8px 20px #2E261E47',
  },
  dark: { floating: '0 8px 20px #00000066' },
};

/** The side margin of screens and sheets, equal to the class `px-5`. */
export const SCREEN_MARGIN = 20;

export const RADII = { plaque: 4, thumbnail: 8, input: 12, card: 16, sheet: 28 } as const;

export const DURATIONS_MS = {
  press: 100,
  fade: 150,
  entrance: 280,
  sheet: 300,
  chart: 400,
  pedestal: 600,
} as const;
