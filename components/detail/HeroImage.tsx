import ImageIcon from 'lucide-react-native/icons/image';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { createOpacityStops, GradientPath } from '@/components/artwork/gradientShapes';
import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { PhotoViewer } from '@/components/exhibit/PhotoViewer';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/components/ui/useTheme';
import { RADII } from '@/constants/theme';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { Size } from '@/domain/geometry/size';
import { useFullSizeMedia } from '@/hooks/sync/useFullSizeMedia';

/** Keeps the status bar legible over a photo of any brightness. */
function StatusBarScrim({ width, height }: Size): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      <GradientPath
        d={`M0 0H${width}V${height}H0z`}
        direction="vertical"
        stops={createOpacityStops(colors.background, [0.7, 0.55, 0.18, 0])}
      />
    </Svg>
  );
}

interface HeroImageProps {
  exhibit: Exhibit;
  hasCutout: boolean;
  /** The height above the description, whose rounded corners overlap the rest of the image. */
  visibleHeight: number;
}

export function HeroImage({ exhibit, hasCutout, visibleHeight }: HeroImageProps): ReactNode {
  const { t } = useTranslation('detail');
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  useFullSizeMedia(exhibit, hasCutout ? 'cutout' : 'photo');
  return (
    <View style={{ height: visibleHeight }}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => setIsViewerOpen(true)}>
        <ExhibitImage
          exhibit={exhibit}
          variant="full"
          width={width}
          height={visibleHeight + RADII.sheet}
          insets={{ top, bottom: RADII.sheet }}
        />
        {!hasCutout && <StatusBarScrim width={width} height={top * 1.8} />}
      </Pressable>
      <View className="absolute bottom-3 right-4">
        <IconButton
          icon={hasCutout ? ImageIcon : Maximize}
          label={t('viewPhoto')}
          variant={hasCutout ? 'onDark' : 'surface'}
          onPress={() => setIsViewerOpen(true)}
        />
      </View>
      <PhotoViewer exhibit={exhibit} isOpen={isViewerOpen} onClose={() => setIsViewerOpen(false)} />
    </View>
  );
}
