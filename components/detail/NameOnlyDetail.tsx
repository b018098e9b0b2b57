import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { RADII, SCREEN_MARGIN } from '@/constants/theme';
import type { Exhibit } from '@/domain/exhibits/exhibit';

import { DetailHeader } from './DetailHeader';
import { ExhibitDescription } from './ExhibitDescription';

const ARTWORK_ASPECT_RATIO = 1.44;

interface NameOnlyDetailProps {
  exhibit: Exhibit;
  onDelete: () => void;
}

export function NameOnlyDetail({ exhibit, onDelete }: NameOnlyDetailProps): ReactNode {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const artworkWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const footer = (
    <BottomBar variant="plain">
      <Button
        label={t('addPhoto')}
        icon={Camera}
        variant="outline"
        onPress={() =>
          navigation.navigate('EditExhibit', { exhibitId: exhibit.id, section: 'photo' })
        }
      />
    </BottomBar>
  );
  return (
    <>
      <DetailHeader exhibitId={exhibit.id} background="band" onDelete={onDelete} />
      <ScreenBody className="pt-4" footer={footer}>
        <View className="items-center">
          <ExhibitImage
            exhibit={exhibit}
            width={artworkWidth}
            height={artworkWidth / ARTWORK_ASPECT_RATIO}
            borderRadius={RADII.card}
          />
        </View>
        <ExhibitDescription exhibit={exhibit} />
      </ScreenBody>
    </>
  );
}
