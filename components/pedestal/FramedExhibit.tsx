import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { Glow } from '@/components/artwork/Glow';
import { ExhibitCaption } from '@/components/exhibit/ExhibitCaption';
import { FramedPhoto } from '@/components/exhibit/FramedPhoto';
import { UncroppedPhoto } from '@/components/exhibit/UncroppedPhoto';
import { useImageAspectRatio } from '@/components/exhibit/useImageAspectRatio';
import { DarkScreenHeader } from '@/components/ui/DarkScreenHeader';
import { ScreenBody } from '@/components/ui/ScreenBody';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { fitSize } from '@/domain/geometry/size';

// Room for the header, the caption and a failure with both of its buttons.
const RESERVED_HEIGHT = 450;
const MIN_PHOTO_HEIGHT = 100;

/** The plain photo, shown while there is no cut-out. `children` explain why. */
export function FramedExhibit({
  exhibit,
  children,
}: PropsWithChildren<{ exhibit: Exhibit }>): ReactNode {
  const { t } = useTranslation('pedestal');
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const { aspectRatio, handleLoad } = useImageAspectRatio();
  const photoHeight = Math.max(MIN_PHOTO_HEIGHT, Math.min(height * 0.32, height - RESERVED_HEIGHT));
  const photoBounds = { width: width * 0.66, height: photoHeight / Math.max(fontScale, 1) };
  return (
    <>
      <Svg aria-hidden width={width} height={height} style={{ position: 'absolute' }}>
        <Glow centerX={width / 2} centerY={height * 0.36} radius={height * 0.36} />
      </Svg>
      <DarkScreenHeader title={t('title')} onClose={navigation.goBack} />
      <ScreenBody className="gap-5 px-5 pb-1 pt-3">
        <View className="grow justify-center gap-5">
          <View className="items-center">
            <FramedPhoto frameWidth={photoBounds.height * 0.08}>
              <View style={fitSize(aspectRatio ?? 1, photoBounds)}>
                <UncroppedPhoto exhibit={exhibit} onLoad={handleLoad} />
              </View>
            </FramedPhoto>
          </View>
          <ExhibitCaption exhibit={exhibit} numberOfLines={3} />
        </View>
        {/* The minimum height keeps the photo still when progress and failure alternate. */}
        <View className="min-h-[216px] justify-end">{children}</View>
      </ScreenBody>
    </>
  );
}
