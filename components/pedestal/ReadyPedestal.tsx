import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { BackgroundFade } from '@/components/artwork/BackgroundFade';
import { Plinth, type PlinthGeometry } from '@/components/artwork/Plinth';
import { Spotlight } from '@/components/artwork/Spotlight';
import { MAX_CUTOUT_HEIGHT_RATIO, StandingCutout } from '@/components/exhibit/StandingCutout';
import { useExhibitName } from '@/components/exhibit/useExhibitName';
import { BottomBar } from '@/components/ui/BottomBar';
import { FadeIn } from '@/components/ui/FadeIn';
import { DURATIONS_MS } from '@/constants/theme';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { Size } from '@/domain/geometry/size';
import { useFullSizeMedia } from '@/hooks/sync/useFullSizeMedia';

import { AdjustButton } from './AdjustButton';
import { LabelCard } from './LabelCard';
import { PedestalHeader } from './PedestalHeader';
import { RemovePedestalButton } from './RemovePedestalButton';

const HEADER_CLEARANCE = 60;
// Room for the label card and one row of actions.
const MIN_HEIGHT_BELOW_SURFACE = 320;
const ENTRANCE_OFFSET = 8;
const LAYER_STYLE: ViewStyle = { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0 };

function layOutPlinth({ width, height }: Size, topInset: number): PlinthGeometry {
  const surfaceY = Math.min(height * 0.51, height - MIN_HEIGHT_BELOW_SURFACE);
  const maxCutoutHeight = surfaceY - topInset - HEADER_CLEARANCE;
  return {
    centerX: width / 2,
    surfaceY,
    radius: Math.min(width * 0.39, maxCutoutHeight / MAX_CUTOUT_HEIGHT_RATIO),
  };
}

interface ReadyPedestalProps {
  exhibit: Exhibit;
  cutoutFileName: string;
}

export function ReadyPedestal({ exhibit, cutoutFileName }: ReadyPedestalProps): ReactNode {
  const { t } = useTranslation('pedestal');
  const getExhibitName = useExhibitName();
  const { width, height } = useWindowDimensions();
  const plinth = layOutPlinth({ width, height }, useSafeAreaInsets().top);
  const labelY = plinth.surfaceY + plinth.radius * 0.52;
  const [stageHeight, setStageHeight] = useState(height);
  useFullSizeMedia(exhibit, 'cutout');

  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow pb-4">
        <View
          aria-hidden
          style={LAYER_STYLE}
          onLayout={(event) => setStageHeight(event.nativeEvent.layout.height)}
        >
          <FadeIn durationMs={DURATIONS_MS.pedestal} style={LAYER_STYLE}>
            <Svg width={width} height={stageHeight}>
              <Spotlight plinth={plinth} />
            </Svg>
          </FadeIn>
          <Svg width={width} height={stageHeight} style={LAYER_STYLE}>
            <Plinth plinth={plinth} bottomY={stageHeight - 1} />
            <BackgroundFade
              width={width}
              startY={labelY + plinth.radius * 0.3}
              endY={stageHeight}
            />
          </Svg>
          <FadeIn offsetY={-ENTRANCE_OFFSET} durationMs={DURATIONS_MS.pedestal} style={LAYER_STYLE}>
            <StandingCutout fileName={cutoutFileName} plinth={plinth} />
          </FadeIn>
        </View>
        <View style={{ height: labelY }}>
          <PedestalHeader exhibit={exhibit} />
          <View
            accessible
            role="img"
            aria-label={t('cutoutLabel', { name: getExhibitName(exhibit) })}
            className="flex-1"
          />
        </View>
        <LabelCard exhibit={exhibit} />
      </View>
      <BottomBar variant="plain" className="-mx-4 flex-row flex-wrap justify-center">
        <AdjustButton exhibitId={exhibit.id} variant="plainLight" />
        <View className="max-w-full">
          <RemovePedestalButton exhibitId={exhibit.id} />
        </View>
      </BottomBar>
    </ScrollView>
  );
}
