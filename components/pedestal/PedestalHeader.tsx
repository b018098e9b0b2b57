import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/exhibit/PhotoViewer';
import { DarkScreenHeader } from '@/components/ui/DarkScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import type { Exhibit } from '@/domain/exhibits/exhibit';

export function PedestalHeader({ exhibit }: { exhibit: Exhibit }): ReactNode {
  const { t } = useTranslation(['pedestal', 'detail']);
  const navigation = useNavigation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <DarkScreenHeader
        title={t('title')}
        onClose={navigation.goBack}
        action={
          <IconButton
            icon={ImageIcon}
            label={t('detail:viewPhoto')}
            variant="onDark"
            onPress={() => setIsViewerOpen(true)}
          />
        }
      />
      <PhotoViewer exhibit={exhibit} isOpen={isViewerOpen} onClose={() => setIsViewerOpen(false)} />
    </>
  );
}
