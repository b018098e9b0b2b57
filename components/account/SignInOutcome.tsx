import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SignInResult } from '@/domain/sync/account';
import { useConfirmAccountSwitch } from '@/hooks/sync/useAccountActions';

import { MessageSheet } from './MessageSheet';

/** Whether a sign-in succeeded and leaves `SignInOutcome` nothing to show. */
export function isSignInComplete(result: SignInResult): boolean {
  return result.status === 'signed_in' && !result.isRecoveryCodeRevoked;
}

interface SignInOutcomeProps {
  result: SignInResult | undefined;
  onDismiss: () => void;
  onSignedIn: () => void;
}

/** The question or the message that some sign-ins end with. */
export function SignInOutcome({ result, onDismiss, onSignedIn }: SignInOutcomeProps): ReactNode {
  const { t } = useTranslation('account');
  const accountSwitch = useConfirmAccountSwitch();

  function completeSignIn(): void {
    onDismiss();
    onSignedIn();
  }

  return (
    <>
      <ConfirmSheet
        isOpen={result?.status === 'confirmation_needed'}
        title={t('accountSwitch.title')}
        message={t('accountSwitch.message')}
        confirmLabel={t('accountSwitch.confirm')}
        isBusy={accountSwitch.isPending}
        error={accountSwitch.isError ? t('failures.device') : undefined}
        onConfirm={() => accountSwitch.mutate(undefined, { onSuccess: completeSignIn })}
        onClose={onDismiss}
      />
      <MessageSheet
        isOpen={result?.status === 'signed_in' && result.isRecoveryCodeRevoked}
        icon={UserRoundCheck}
        title={t('signIn.success')}
        message={t('signIn.codeRevoked')}
        onClose={completeSignIn}
      />
    </>
  );
}
