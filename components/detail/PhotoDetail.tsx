import { useNavigation } from '@react-navigation/native';
import Spotlight from 'lucide-react-native/icons/spotlight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PutOnPedestalButton } from '@/components/pedestal/PutOnPedestalButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';
import { getPedestalState } from '@/domain/pedestals/pedestal';
import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';

import { DetailHeader } from './DetailHeader';
import { ExhibitDescription } from './ExhibitDescription';
import { HeroImage } from './HeroImage';

const HEADER_ROW_HEIGHT = 56;
const HERO_ASPECT_RATIO = 1.25;

interface PhotoDetailProps {
  pedestal: ExhibitPedestal;
  onDelete: () => void;
}

export function PhotoDetail({
  pedestal: { exhibit, request },
  onDelete,
}: PhotoDetailProps): ReactNode {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const heroHeight = Math.round(useWindowDimensions().width / HERO_ASPECT_RATIO);
  const [isHeroBehindHeader, setIsHeroBehindHeader] = useState(true);
  const hasCutout = selectExhibitMedia(exhibit, 'full')?.type === 'cutout';
  const heroType = hasCutout ? 'pedestal' : 'photo';

  function openPedestal(): void {
    navigation.navigate('Pedestal', { exhibitId: exhibit.id });
  }

  return (
    <>
      <View className="absolute inset-x-0 top-0 z-10">
        <DetailHeader
          exhibitId={exhibit.id}
          background={isHeroBehindHeader ? heroType : 'band'}
          onDelete={onDelete}
        />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeroBehindHeader(
            nativeEvent.contentOffset.y < heroHeight - insets.top - HEADER_ROW_HEIGHT,
          )
        }
      >
        <HeroImage exhibit={exhibit} hasCutout={hasCutout} visibleHeight={heroHeight} />
        <View className="rounded-t-sheet bg-background pt-1">
          <ExhibitDescription exhibit={exhibit} />
        </View>
      </ScrollView>
      <BottomBar variant="plain">
        {getPedestalState(exhibit, request) === 'none' ? (
          <PutOnPedestalButton exhibitId={exhibit.id} onRequested={openPedestal} />
        ) : (
          <Button label={t('viewPedestal')} icon={Spotlight} onPress={openPedestal} />
        )}
      </BottomBar>
    </>
  );
}
