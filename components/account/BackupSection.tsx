import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { isLinked } from '@/domain/sync/account';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { AccountSection } from './AccountSection';
import { NewBackupRow } from './NewBackupRow';
import { SignOutRow } from './SignOutRow';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export function BackupSection(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const status = useSyncStatus();
  const sync = useSyncNow();
  const isSignInNeeded = status.phase === 'sign_in_needed';
  const providerNames = status.linkedProviders.map((provider) => PROVIDER_NAMES[provider]);
  const isSignedIn = providerNames.length > 0;

  return (
    <AccountSection title={t('sections.backup')}>
      {isSignedIn && (
        <ListRow
          icon={UserRoundCheck}
          label={t('signIn.signedIn')}
          value={providerNames.join(' · ')}
        />
      )}
      {!isSignInNeeded && (
        <ListRow
          icon={RefreshCw}
          label={t('syncNow')}
          hasChevron={false}
          isDisabled={sync.isPending}
          onPress={sync.mutate}
        />
      )}
      {!isSignInNeeded && (
        <ListRow
          icon={KeyRound}
          label={t('recoveryCode.label')}
          value={t(status.hasRecoveryCode ? 'recoveryCode.created' : 'recoveryCode.missing')}
          hint={isLinked(status) ? undefined : t('recoveryCode.missingHint')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      )}
      {!isSignedIn && (
        <ListRow
          icon={CloudDownload}
          label={t('recoveryCode.enter')}
          onPress={() => navigation.navigate('RestoreMuseum')}
        />
      )}
      {isSignInNeeded && <NewBackupRow />}
      {(isLinked(status) || isSignInNeeded) && <SignOutRow />}
    </AccountSection>
  );
}
