import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MedallionJar } from '@/components/artwork/MedallionJar';
import type { PlinthGeometry } from '@/components/artwork/Plinth';
import { FramedPhoto } from '@/components/exhibit/FramedPhoto';
import { MediaImage } from '@/components/exhibit/MediaImage';
import { StandingCutout } from '@/components/exhibit/StandingCutout';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';

interface FeaturedObjectProps {
  exhibit: Exhibit;
  plinth: PlinthGeometry;
  onImageLoadEnd?: (fileName: string) => void;
}

/** The cut-out, the framed photo or the category's medallion, positioned on `plinth`. */
export function FeaturedObject({
  exhibit,
  plinth,
  onImageLoadEnd,
}: FeaturedObjectProps): ReactNode {
  const media = selectExhibitMedia(exhibit, 'thumbnail');
  if (media === null) return <MedallionJar category={exhibit.category} plinth={plinth} />;

  const imageProps = {
    fileName: media.fileName,
    onLoadEnd: () => onImageLoadEnd?.(media.fileName),
  };
  if (media.type === 'cutout') return <StandingCutout plinth={plinth} {...imageProps} />;

  const { surfaceY, radius } = plinth;
  return (
    <View className="items-center justify-end" style={{ height: surfaceY + radius * 0.04 }}>
      <FramedPhoto frameWidth={radius * 0.15}>
        <MediaImage style={{ width: radius * 1.16, height: radius * 1.5 }} {...imageProps} />
      </FramedPhoto>
    </View>
  );
}
