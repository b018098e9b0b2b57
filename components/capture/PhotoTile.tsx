import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import { RADII } from '@/constants/theme';
import type { ExhibitImageSource } from '@/domain/exhibits/exhibitMedia';

const TILE_SIZE = { width: 90, height: 90 };
const EMPTY_TILE_CLASSES =
  'items-center justify-center gap-1 rounded-input border border-dashed border-borderStrong bg-surfaceMuted';

interface PhotoTileProps {
  image: ExhibitImageSource;
  isPending: boolean;
  isCameraDenied: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  image,
  isPending,
  isCameraDenied,
  onPress,
  onRemove,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { colors } = useTheme();

  if (!image.photoRemoteId && !isPending) {
    return (
      <PressableScale aria-label={t('photo.add')} onPress={onPress}>
        <View className={EMPTY_TILE_CLASSES} style={TILE_SIZE}>
          <Icon icon={isCameraDenied ? CameraOff : Camera} size={26} tone="emphasis" />
          <Text variant="label" tone="emphasis" maxFontSizeMultiplier={1.5}>
            {t('common:fields.photo')}
          </Text>
        </View>
      </PressableScale>
    );
  }

  return (
    <View>
      {isPending ? (
        <View className={EMPTY_TILE_CLASSES} style={TILE_SIZE}>
          <ActivityIndicator aria-label={t('photo.preparing')} color={colors.emphasis} />
        </View>
      ) : (
        <PressableScale aria-label={t('photo.replace')} onPress={onPress}>
          <ExhibitImage exhibit={image} borderRadius={RADII.input} {...TILE_SIZE} />
        </PressableScale>
      )}
      <PressableScale
        aria-label={t('photo.remove')}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1"
        onPress={() => onRemove()}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Icon icon={X} size={14} />
        </View>
      </PressableScale>
    </View>
  );
}
