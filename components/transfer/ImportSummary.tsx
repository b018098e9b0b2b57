import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import type { ImportResult } from '@/domain/transfer/results';

import { ContentsList } from './ContentsList';
import { TransferHeading } from './TransferHeading';

export function ImportSummary({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();

  function openGallery(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Gallery', params: { year: result.latestYear } },
      { pop: true },
    );
  }

  return (
    <ScreenBody
      footer={
        <BottomBar variant="plain">
          <Button label={t('import.openGallery')} onPress={openGallery} />
        </BottomBar>
      }
    >
      <TransferHeading
        icon={Check}
        title={t('import.doneTitle', { count: result.exhibitCount })}
        hint={t('import.doneHint')}
      />
      {result.missingPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          message={t('import.missingPhotos', { count: result.missingPhotoCount })}
        />
      )}
      {result.photoCount > 0 && <ContentsList counts={result} />}
    </ScreenBody>
  );
}
