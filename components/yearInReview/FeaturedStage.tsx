import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { BackgroundFade } from '@/components/artwork/BackgroundFade';
import { Glow } from '@/components/artwork/Glow';
import { Plinth } from '@/components/artwork/Plinth';
import { ExhibitNumber } from '@/components/exhibit/ExhibitNumber';
import { useExhibitName } from '@/components/exhibit/useExhibitName';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { Exhibit } from '@/domain/exhibits/exhibit';

import { layOutFeaturedExhibits } from './featuredLayout';
import { FeaturedObject } from './FeaturedObject';

// In a narrower column, the name is set smaller so that a long word does not break.
const NARROW_COLUMN_WIDTH = 100;
// A larger scale would break a twelve-letter word in its column.
const MAX_NAME_FONT_SCALE = 1.1;

interface FeaturedStageProps {
  exhibits: readonly Exhibit[];
  width: number;
  allowFontScaling?: boolean;
  /** Makes each exhibit a button. */
  onExhibitPress?: (exhibit: Exhibit) => void;
  onImageLoadEnd?: (fileName: string) => void;
}

export function FeaturedStage({
  exhibits,
  width,
  allowFontScaling,
  onExhibitPress,
  onImageLoadEnd,
}: FeaturedStageProps): ReactNode {
  const { t } = useTranslation('yearInReview');
  const getExhibitName = useExhibitName();
  const { height, columnWidth, columns } = layOutFeaturedExhibits(exhibits, width);
  const firstColumnX = (width - columnWidth * columns.length) / 2;
  const plinths = columns.map(({ plinth }, index) => ({
    ...plinth,
    centerX: firstColumnX + index * columnWidth + plinth.centerX,
  }));
  // The glow extends this far above the stage, behind the heading.
  const overflowHeight = Math.ceil(height * 0.6);

  return (
    <View className="flex-row justify-center self-center" style={{ width }}>
      <View
        aria-hidden
        className="pointer-events-none absolute left-0"
        style={{ top: -overflowHeight }}
      >
        <Svg
          width={width}
          height={overflowHeight + height}
          viewBox={`0 ${-overflowHeight} ${width} ${overflowHeight + height}`}
        >
          <Glow centerX={width / 2} centerY={height * 0.33} radius={height * 0.93} />
          {/* These keep dark objects on the outer plinths distinct from the background. */}
          {plinths.map(({ centerX, surfaceY, radius }, index) => (
            <Glow
              key={index}
              centerX={centerX}
              centerY={surfaceY - radius * 0.7}
              radius={radius * 1.6}
              opacity={0.55}
            />
          ))}
          {plinths.map((plinth, index) => (
            <Plinth key={index} plinth={plinth} bottomY={height - 1} />
          ))}
          <BackgroundFade width={width} startY={height * 0.74} endY={height} />
        </Svg>
      </View>
      {columns.map(({ exhibit, plinth }) => {
        const name = getExhibitName(exhibit);
        const column = (
          <View key={exhibit.id} style={{ width: columnWidth }}>
            <View aria-hidden style={{ height }}>
              <FeaturedObject exhibit={exhibit} plinth={plinth} onImageLoadEnd={onImageLoadEnd} />
            </View>
            <ExhibitNumber
              number={exhibit.number}
              tone="onPedestalSecondary"
              allowFontScaling={allowFontScaling}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="text-center"
            />
            <Text
              variant={columnWidth < NARROW_COLUMN_WIDTH ? 'footnote' : 'cardTitle'}
              tone="onPedestal"
              numberOfLines={2}
              allowFontScaling={allowFontScaling}
              maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
              className="px-0.5 pt-0.5 text-center"
            >
              {name}
            </Text>
          </View>
        );
        if (!onExhibitPress) return column;
        return (
          <PressableScale
            key={exhibit.id}
            aria-label={t('featured.swap', { name })}
            onPress={() => onExhibitPress(exhibit)}
          >
            {column}
          </PressableScale>
        );
      })}
    </View>
  );
}
