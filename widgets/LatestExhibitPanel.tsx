'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { COLORS, type ColorScheme } from '@/constants/theme';
import type { Size } from '@/domain/geometry/size';
import type { WidgetExhibit } from '@/domain/widget/widgetSnapshot';

import { createExhibitSvg } from './exhibitPicture';
import { WidgetLine } from './WidgetLine';
import type { WidgetText } from './widgetText';

const LABEL_HEIGHT = 50;

interface LatestExhibitPanelProps {
  exhibit: WidgetExhibit | null;
  imageUri: string | null;
  text: WidgetText;
  size: Size;
  colorScheme: ColorScheme;
}

export function LatestExhibitPanel({
  exhibit,
  imageUri,
  text,
  size,
  colorScheme,
}: LatestExhibitPanelProps): ReactElement {
  const colors = COLORS[colorScheme];
  const pictureSize = { width: size.width, height: size.height - LABEL_HEIGHT };
  return (
    <FlexWidget style={{ ...size, backgroundColor: colors.surface }}>
      <SvgWidget
        svg={createExhibitSvg(exhibit, imageUri, pictureSize, colorScheme)}
        style={pictureSize}
      />
      <FlexWidget
        style={{
          width: 'match_parent',
          height: LABEL_HEIGHT,
          paddingHorizontal: 13,
          justifyContent: 'center',
        }}
      >
        <WidgetLine
          text={text.latestLabel}
          face="smallCaps"
          fontSize={13}
          color={colors.emphasis}
        />
        <WidgetLine
          text={text.latestName}
          face="semibold"
          fontSize={16}
          color={colors.textPrimary}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
