import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IssuedRecoveryCode } from '@/components/account/IssuedRecoveryCode';
import { useFailureMessage } from '@/components/account/useFailureMessage';
import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCreateRecoveryCode } from '@/hooks/sync/useAccountActions';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { RootScreenProps } from '@/lib/routes';

export function RecoveryCodeScreen({ navigation }: RootScreenProps<'RecoveryCode'>): ReactNode {
  const { t } = useTranslation('account');
  const operation = useSyncStatus().hasRecoveryCode ? 'replace' : 'create';
  const creation = useCreateRecoveryCode();
  const failureMessage = useFailureMessage(creation);

  return (
    <Screen>
      <ScreenHeader title={t('recoveryCode.label')} onBack={navigation.goBack} />
      {creation.data?.status === 'created' ? (
        <IssuedRecoveryCode code={creation.data.recoveryCode} onDone={navigation.goBack} />
      ) : (
        <ScreenBody
          footer={
            <BottomBar variant="plain" className="gap-3">
              {failureMessage && <Notice icon={CloudOff} message={failureMessage} />}
              <Button
                label={t(`recoveryCode.${operation}.action`)}
                isBusy={creation.isPending}
                onPress={creation.mutate}
              />
            </BottomBar>
          }
        >
          <EmptyState
            illustration={<BellJarIllustration icon={KeyRound} />}
            title={t(`recoveryCode.${operation}.title`)}
            hint={t(`recoveryCode.${operation}.hint`)}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
