import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { EmptyGalleryIllustration } from '@/components/artwork/EmptyGalleryIllustration';
import { OpenCaptureButton } from '@/components/exhibit/OpenCaptureButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { getProgressFraction } from '@/lib/getProgressFraction';

export function EmptyMuseum(): ReactNode {
  const { t } = useTranslation('gallery');
  const navigation = useNavigation();
  const { phase, restoreProgress } = useSyncStatus();

  if (phase === 'restoring') {
    const fraction = getProgressFraction(restoreProgress);
    return (
      <EmptyState
        illustration={<BellJarIllustration icon={CloudDownload} />}
        title={t('restoring.title')}
        hint={t('restoring.hint')}
      >
        <ProgressBar label={t('restoring.title')} fraction={fraction} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={<EmptyGalleryIllustration />}
      title={t('emptyMuseum.title')}
      hint={t('emptyMuseum.hint')}
    >
      <View className="min-w-[200px] self-center">
        <OpenCaptureButton />
      </View>
      <View className="items-center">
        <LinkButton
          label={t('emptyMuseum.restore')}
          onPress={() => navigation.navigate('RestoreMuseum')}
        />
      </View>
    </EmptyState>
  );
}
