'use no memo';

import type { ReactElement } from 'react';
import { type HexColor, TextWidget } from 'react-native-android-widget';

import { WIDGET_FONT_FAMILIES } from './widgetConfig';

// Japanese and Korean fall back to a system font, which looks larger at the same size.
const CJK_CHARACTER = /[ぁ-ヿ㐀-鿿가-힣]/;
const CJK_SIZE_REDUCTION = 2;

interface WidgetLineProps {
  text: string;
  face: keyof typeof WIDGET_FONT_FAMILIES;
  fontSize: number;
  color: HexColor;
}

/** One line of text. The launcher fixes the widget's size, so larger text would only be clipped. */
export function WidgetLine({ text, face, fontSize, color }: WidgetLineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        color,
        fontFamily: WIDGET_FONT_FAMILIES[face],
        fontWeight: face === 'semibold' ? '600' : '400',
        fontSize: CJK_CHARACTER.test(text) ? fontSize - CJK_SIZE_REDUCTION : fontSize,
      }}
    />
  );
}
