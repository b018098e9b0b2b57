'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { COLORS, type ColorScheme } from '@/constants/theme';
import type { Size } from '@/domain/geometry/size';

import { createLogoSvg } from './widgetArtwork';
import { WidgetLine } from './WidgetLine';
import type { WidgetText } from './widgetText';

const CAPTURE_URI = 'vitrine://capture';
const LOGO_SIZE = 24;
const DIGIT_WIDTH_EM = 0.52;

const MIN_REGULAR_SIZE: Size = { width: 134, height: 150 };
const REGULAR_METRICS = { padding: 14, count: 44, caption: 15, button: 44, label: 16 };
const COMPACT_METRICS = { padding: 9, count: 28, caption: 13, button: 36, label: 14 };

interface CountPanelProps {
  text: WidgetText;
  size: Size;
  colorScheme: ColorScheme;
}

export function CountPanel({ text, size, colorScheme }: CountPanelProps): ReactElement {
  const colors = COLORS[colorScheme];
  const isCompact = size.width < MIN_REGULAR_SIZE.width || size.height < MIN_REGULAR_SIZE.height;
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const countWidth = size.width - 2 * metrics.padding - LOGO_SIZE;
  const countFontSize = Math.min(metrics.count, countWidth / (text.count.length * DIGIT_WIDTH_EM));

  return (
    <FlexWidget style={{ ...size, padding: metrics.padding, paddingTop: 4 }}>
      <FlexWidget style={{ flexDirection: 'row' }}>
        <FlexWidget style={{ width: countWidth }}>
          <WidgetLine
            text={text.count}
            face="regular"
            fontSize={countFontSize}
            color={colors.textPrimary}
          />
        </FlexWidget>
        <SvgWidget
          svg={createLogoSvg(colorScheme)}
          style={{ width: LOGO_SIZE, height: LOGO_SIZE, marginTop: metrics.padding - 4 }}
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, marginTop: -4 }}>
        <WidgetLine
          text={text.countCaption}
          face="regular"
          fontSize={metrics.caption}
          color={colors.textSecondary}
        />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: CAPTURE_URI }}
        accessibilityLabel={text.quickAdd}
        style={{
          width: 'match_parent',
          height: metrics.button,
          borderRadius: metrics.button / 2,
          backgroundColor: colors.primary,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <WidgetLine
          text={`＋ ${text.quickAdd}`}
          face="smallCaps"
          fontSize={metrics.label}
          color={colors.onPrimary}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
