import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryArtwork } from '@/components/artwork/CategoryArtwork';
import { PedestalStage } from '@/components/artwork/PedestalStage';
import type { PlinthGeometry } from '@/components/artwork/Plinth';
import { Icon } from '@/components/ui/Icon';
import type { MediaVariant } from '@/domain/exhibits/exhibitFiles';
import { type ExhibitImageSource, selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';
import type { Size } from '@/domain/geometry/size';

import { MediaImage } from './MediaImage';
import { StandingCutout } from './StandingCutout';

const MAX_PLACEHOLDER_ICON_SIZE = 32;

interface ExhibitImageProps extends Size {
  exhibit: ExhibitImageSource;
  variant?: MediaVariant;
  borderRadius?: number;
  /** The heights that other views cover. A pedestal and its cut-out stay between them. */
  insets?: { top: number; bottom: number };
}

function fitPlinth({
  width,
  height,
  insets = { top: 0, bottom: 0 },
}: ExhibitImageProps): PlinthGeometry {
  const radius = Math.min((height - insets.top - insets.bottom) * 0.36, width * 0.4);
  return { centerX: width / 2, surfaceY: height - insets.bottom - radius * 0.56, radius };
}

function ExhibitImageContent(props: ExhibitImageProps): ReactNode {
  const { exhibit, width, height, variant = 'thumbnail' } = props;
  const media = selectExhibitMedia(exhibit, variant);

  if (media?.type === 'cutout') {
    const plinth = fitPlinth(props);
    return (
      <>
        <PedestalStage width={width} height={height} {...plinth} />
        <StandingCutout fileName={media.fileName} plinth={plinth} />
      </>
    );
  }
  if (media) return <MediaImage fileName={media.fileName} style={{ width, height }} />;
  if (exhibit.photoRemoteId) {
    return (
      <View className="flex-1 items-center justify-center">
        <Icon
          icon={ImageIcon}
          size={Math.min(height * 0.4, MAX_PLACEHOLDER_ICON_SIZE)}
          tone="chartMuted"
        />
      </View>
    );
  }
  return (
    <CategoryArtwork
      category={exhibit.category}
      exhibitNumber={exhibit.number}
      width={width}
      height={height}
    />
  );
}

/** The pedestal, the photo, a placeholder for a photo not downloaded yet, or the category artwork. */
export function ExhibitImage(props: ExhibitImageProps): ReactNode {
  const { width, height, borderRadius } = props;
  return (
    <View
      aria-hidden
      className="overflow-hidden bg-surfaceMuted"
      style={{ width, height, borderRadius }}
    >
      <ExhibitImageContent {...props} />
    </View>
  );
}
