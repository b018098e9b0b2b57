import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncroppedPhoto } from '@/components/exhibit/UncroppedPhoto';
import { useImageAspectRatio } from '@/components/exhibit/useImageAspectRatio';
import { BottomBar } from '@/components/ui/BottomBar';
import { Text } from '@/components/ui/Text';
import { fitSize, type Size } from '@/domain/geometry/size';
import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';
import { DEFAULT_PHOTO_REGION } from '@/domain/pedestals/photoRegion';

import { PutOnPedestalButton } from './PutOnPedestalButton';
import { RegionFrame } from './RegionFrame';

interface RegionEditorProps {
  pedestal: ExhibitPedestal;
  onRequested: () => void;
}

export function RegionEditor({
  pedestal: { exhibit, request },
  onRequested,
}: RegionEditorProps): ReactNode {
  const { t } = useTranslation('pedestal');
  const { aspectRatio, handleLoad } = useImageAspectRatio();
  const [bounds, setBounds] = useState<Size | null>(null);
  const [region, setRegion] = useState(request?.region ?? DEFAULT_PHOTO_REGION);
  const photoSize = aspectRatio !== null && bounds !== null ? fitSize(aspectRatio, bounds) : null;
  return (
    <>
      {/* The margin keeps the handles clear of Android's back gesture at the screen's edges. */}
      <View
        className="mx-8 my-6 flex-1 items-center justify-center"
        onLayout={(event) => setBounds(event.nativeEvent.layout)}
      >
        <View className="absolute inset-0">
          <UncroppedPhoto exhibit={exhibit} onLoad={handleLoad} />
        </View>
        {photoSize && <RegionFrame region={region} photoSize={photoSize} onChange={setRegion} />}
      </View>
      <BottomBar variant="plain" className="gap-4">
        <Text tone="onPedestalSecondary" maxFontSizeMultiplier={1.4} className="text-center">
          {t('adjust.hint')}
        </Text>
        <PutOnPedestalButton
          exhibitId={exhibit.id}
          region={region}
          label={t('adjust.confirm')}
          variant="light"
          isDisabled={photoSize === null}
          onRequested={onRequested}
        />
      </BottomBar>
    </>
  );
}
