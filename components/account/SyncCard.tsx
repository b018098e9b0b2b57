import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { useToast } from '@/components/ui/useToast';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { SignInButtons } from './SignInButtons';
import { SyncStatusRow } from './SyncStatusRow';

export function SyncCard(): ReactNode {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const isSignedIn = useSyncStatus().linkedProviders.length > 0;
  return (
    <Card className="px-4">
      <SyncStatusRow />
      <SignInButtons
        prompt={t(isSignedIn ? 'signIn.secondProviderPrompt' : 'signIn.prompt')}
        onSignedIn={() => showToast({ message: t('signIn.success') })}
      />
    </Card>
  );
}
