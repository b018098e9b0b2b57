'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { COLORS, type ColorScheme } from '@/constants/theme';
import type { Size } from '@/domain/geometry/size';
import type { WidgetSnapshot } from '@/domain/widget/widgetSnapshot';

import { CountPanel } from './CountPanel';
import { LatestExhibitPanel } from './LatestExhibitPanel';
import { MIN_MEDIUM_WIDGET_WIDTH, MIN_WIDGET_EDGE } from './widgetConfig';
import { formatWidgetText } from './widgetText';

const CORNER_RADIUS = 22;
const COUNT_PANEL_FRACTION = 0.47;

export interface WidgetContent {
  snapshot: WidgetSnapshot;
  localeTag: string;
  /** The latest exhibit's media as a data URI. */
  imageUri: string | null;
}

/** Either widget can be resized, so `reportedSize` (in dp) selects the layout. */
export function renderMuseumWidget(
  { snapshot, localeTag, imageUri }: WidgetContent,
  reportedSize: Size,
): Record<ColorScheme, ReactElement> {
  const text = formatWidgetText(snapshot, localeTag);
  // A launcher reports a size of zero until it has laid the widget out.
  const width = reportedSize.width || MIN_WIDGET_EDGE;
  const height = reportedSize.height || MIN_WIDGET_EDGE;
  const isMedium = width >= MIN_MEDIUM_WIDGET_WIDTH;
  const countPanelWidth = isMedium ? Math.round(width * COUNT_PANEL_FRACTION) : width;
  const latestPhrases = isMedium ? [text.latestLabel, text.latestName] : [];

  const renderVariant = (colorScheme: ColorScheme): ReactElement => (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[text.countSummary, ...latestPhrases].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        borderRadius: CORNER_RADIUS,
        overflow: 'hidden',
        backgroundColor: COLORS[colorScheme].background,
      }}
    >
      <CountPanel text={text} size={{ width: countPanelWidth, height }} colorScheme={colorScheme} />
      {isMedium && (
        <LatestExhibitPanel
          exhibit={snapshot.latestExhibit}
          imageUri={imageUri}
          text={text}
          size={{ width: width - countPanelWidth, height }}
          colorScheme={colorScheme}
        />
      )}
    </FlexWidget>
  );

  return { light: renderVariant('light'), dark: renderVariant('dark') };
}
