import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { Attachment } from '@/domain/capture/captureEntry';
import type { ExhibitImageSource } from '@/domain/exhibits/exhibitMedia';
import { type PhotoSource, usePhotoSources } from '@/hooks/capture/usePhotoSources';
import { useServices } from '@/hooks/useServices';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';

export interface PhotoControls {
  photoId: string | null;
  /** Null while this device lacks the file of a synced photo. */
  thumbnailFileName: string | null;
  isPending: boolean;
  maxPhotoCount: number;
  isSheetInitiallyOpen?: boolean;
  /** What went wrong while storing a photo. */
  notice: ReactNode;
  /** Android may kill the app while a picker is open. */
  onBeforePick?: () => void;
  onAttach: (attachments: readonly Attachment[]) => void;
  onRemove: () => void;
}

interface PhotoFieldProps extends PropsWithChildren {
  photo: PhotoControls;
  image: ExhibitImageSource;
}

/** `children` stand beside the tile. */
export function PhotoField({ photo, image, children }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { systemSettings } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(photo.isSheetInitiallyOpen ?? false);
  const sources = usePhotoSources(photo.maxPhotoCount, photo.onAttach);

  function openSource(source: PhotoSource): void {
    photo.onBeforePick?.();
    sources.openSource(source);
  }

  return (
    <>
      <View className="flex-row items-start gap-3">
        <PhotoTile
          image={image}
          isPending={photo.isPending}
          isCameraDenied={sources.isCameraDenied}
          onPress={() => setIsSheetOpen(true)}
          onRemove={photo.onRemove}
        />
        {children}
      </View>
      {sources.isCameraDenied && (
        <Notice
          title={t('photo.cameraDeniedTitle')}
          message={t('photo.cameraDeniedHint')}
          action={{
            label: t('common:actions.openSettings'),
            icon: ArrowUpRight,
            onPress: systemSettings.openAppSettings,
          }}
        />
      )}
      {sources.hasPickerFailed && <Notice variant="error" message={t('photo.pickerFailed')} />}
      {photo.notice}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        maxPhotoCount={photo.maxPhotoCount}
        onSelect={openSource}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
