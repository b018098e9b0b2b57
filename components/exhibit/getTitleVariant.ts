import type { TextVariant } from '@/constants/typography';

const LONG_TITLE_LENGTH = 70;
const LONG_TITLE_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  headline: 'subtitle',
  subtitle: 'cardTitle',
};

/** Returns `variant`, or the next smaller one for a `title` that would fill the screen. */
export function getTitleVariant(title: string, variant: TextVariant): TextVariant {
  return title.length > LONG_TITLE_LENGTH ? (LONG_TITLE_VARIANTS[variant] ?? variant) : variant;
}
