import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { selectPhotoFileName } from '@/domain/exhibits/exhibitMedia';
import { useFullSizeMedia } from '@/hooks/sync/useFullSizeMedia';

import { MediaImage } from './MediaImage';

interface UncroppedPhotoProps extends Pick<ImageProps, 'onLoad'> {
  exhibit: Exhibit;
}

/** Fits the whole photo into its parent, and downloads the full size if it is missing. */
export function UncroppedPhoto({ exhibit, onLoad }: UncroppedPhotoProps): ReactNode {
  const { t } = useTranslation(['pedestal', 'common']);
  useFullSizeMedia(exhibit, 'photo');
  const fileName = selectPhotoFileName(exhibit, 'full');

  if (fileName === null) {
    return (
      <View className="flex-1 justify-center bg-pedestalBackground p-5">
        <Text tone="onPedestalSecondary" className="text-center">
          {t('photoMissing')}
        </Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t('common:fields.photo')} className="flex-1">
      <MediaImage fileName={fileName} contentFit="contain" style={{ flex: 1 }} onLoad={onLoad} />
    </View>
  );
}
