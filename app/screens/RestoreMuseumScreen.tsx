import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodeForm } from '@/components/account/RecoveryCodeForm';
import { SignInButtons } from '@/components/account/SignInButtons';
import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/lib/routes';

export function RestoreMuseumScreen({ navigation }: RootScreenProps<'RestoreMuseum'>): ReactNode {
  const { t } = useTranslation('account');
  const openGallery = (): void => navigation.popTo('Tabs', { screen: 'Gallery' });
  return (
    <Screen>
      <ScreenHeader title={t('restore.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <EmptyState
          illustration={<BellJarIllustration icon={CloudDownload} isCompact />}
          title={t('restore.headline')}
          hint={t('restore.hint')}
        />
        <RecoveryCodeForm onSignedIn={openGallery} />
        <SignInButtons prompt={t('restore.signInPrompt')} onSignedIn={openGallery} />
      </ScreenBody>
    </Screen>
  );
}
