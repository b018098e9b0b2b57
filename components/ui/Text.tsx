import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { type FontFace, type TextVariant, TYPE_STYLES } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';

import { getTextStyle } from './getTextStyle';
import { useTheme } from './useTheme';

// As in the system's own type scale, large styles grow less, so that a word still fits a line.
const MAX_SCALED_FONT_SIZE = 44;

const ParentVariantContext = createContext<TextVariant | null>(null);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  /** `smallCaps` keeps Mate SC in Japanese and Korean too, for the wordmark and numbers. */
  face?: FontFace;
}

/** A nested `Text` is a span: it inherits the variant and tone that it does not set. */
export function Text({ variant, tone, face, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  const parentVariant = useContext(ParentVariantContext);
  const resolvedVariant = variant ?? parentVariant ?? 'body';
  const resolvedTone = parentVariant === null ? (tone ?? 'textPrimary') : tone;
  const { fontSize } = TYPE_STYLES[resolvedVariant];

  return (
    <ParentVariantContext value={resolvedVariant}>
      <NativeText
        lineBreakStrategyIOS={language === 'ko' ? 'hangul-word' : 'standard'}
        maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
        style={[
          getTextStyle(language, resolvedVariant, face),
          resolvedTone && { color: colors[resolvedTone] },
          style,
        ]}
        {...props}
      />
    </ParentVariantContext>
  );
}
