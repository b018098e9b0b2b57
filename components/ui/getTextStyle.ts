import { Platform, type TextStyle } from 'react-native';

import {
  FONT_FAMILIES,
  type FontFace,
  type TextVariant,
  TYPE_STYLES,
} from '@/constants/typography';
import type { Language } from '@/domain/locale/locale';

// The bundled families are Latin only.
const CJK_FONT_FAMILIES: Partial<Record<Language, string>> = Platform.select({
  ios: { ja: 'Hiragino Mincho ProN', ko: 'Apple SD Gothic Neo' },
  default: { ja: 'serif', ko: 'serif' },
});
const CJK_LINE_HEIGHT_RATIO = 1.45;
const CJK_SEMIBOLD_VARIANTS: readonly TextVariant[] = ['title', 'heading', 'button', 'tab'];

export function getTextStyle(language: Language, variant: TextVariant, face?: FontFace): TextStyle {
  const { face: defaultFace, cjkFontSize, ...metrics } = TYPE_STYLES[variant];
  const cjkFontFamily = CJK_FONT_FAMILIES[language];
  if (cjkFontFamily === undefined || face === 'smallCaps') {
    return { ...metrics, fontFamily: FONT_FAMILIES[face ?? defaultFace], fontWeight: 'normal' };
  }

  const isSemibold = face ? face === 'semibold' : CJK_SEMIBOLD_VARIANTS.includes(variant);
  return {
    fontFamily: cjkFontFamily,
    fontSize: cjkFontSize,
    fontWeight: isSemibold ? '600' : 'normal',
    lineHeight: Math.ceil(cjkFontSize * CJK_LINE_HEIGHT_RATIO),
  };
}
