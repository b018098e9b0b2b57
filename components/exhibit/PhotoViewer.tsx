import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { DarkScreenHeader } from '@/components/ui/DarkScreenHeader';
import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useIsFirstQueuedModal } from '@/components/ui/useIsFirstQueuedModal';
import type { Exhibit } from '@/domain/exhibits/exhibit';

import { ExhibitCaption } from './ExhibitCaption';
import { UncroppedPhoto } from './UncroppedPhoto';

interface PhotoViewerProps {
  exhibit: Exhibit;
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoViewer({ exhibit, isOpen, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const isVisible = useIsFirstQueuedModal(isOpen);
  return (
    <Modal
      visible={isVisible}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('fields.photo')}
      onRequestClose={onClose}
    >
      <ThemeScope colorScheme="dark" className="flex-1">
        <Screen variant="dark">
          <DarkScreenHeader title={t('fields.photo')} onClose={onClose} />
          <View className="my-2 flex-1">
            <UncroppedPhoto exhibit={exhibit} />
          </View>
          <BottomBar variant="plain">
            <ExhibitCaption exhibit={exhibit} numberOfLines={2} />
          </BottomBar>
        </Screen>
      </ThemeScope>
    </Modal>
  );
}
