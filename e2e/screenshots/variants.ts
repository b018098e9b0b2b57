import type { Language } from '@/domain/locale/locale';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, hasSafeAreaInsets: false };
const MEDIUM_PHONE = { viewport: { width: 390, height: 844 }, hasSafeAreaInsets: true };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, hasSafeAreaInsets: true };

interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  hasSafeAreaInsets: boolean;
  fontScale?: number;
}

/** Spanish has the longest text, so it gets the narrowest screen and the largest font scale. */
export const VARIANTS: Record<string, Variant> = {
  'en-light-390': { language: 'en', colorScheme: 'light', ...MEDIUM_PHONE },
  'en-dark-320': { language: 'en', colorScheme: 'dark', ...SMALL_PHONE },
  'es-dark-430': { language: 'es', colorScheme: 'dark', ...LARGE_PHONE },
  'es-light-320': { language: 'es', colorScheme: 'light', ...SMALL_PHONE },
  'es-large-text': { language: 'es', colorScheme: 'light', ...MEDIUM_PHONE, fontScale: 2 },
  'ja-light-390': { language: 'ja', colorScheme: 'light', ...MEDIUM_PHONE },
  'ja-dark-320': { language: 'ja', colorScheme: 'dark', ...SMALL_PHONE },
  'ko-light-430': { language: 'ko', colorScheme: 'light', ...LARGE_PHONE },
  'ko-dark-390': { language: 'ko', colorScheme: 'dark', ...MEDIUM_PHONE },
};
