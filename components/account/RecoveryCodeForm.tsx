import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useRestoreWithRecoveryCode } from '@/hooks/sync/useAccountActions';

import { isSignInComplete, SignInOutcome } from './SignInOutcome';
import { useFailureMessage } from './useFailureMessage';

export function RecoveryCodeForm({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<'emptyCode' | 'unknownCode'>();
  const restore = useRestoreWithRecoveryCode();
  const failureMessage = useFailureMessage(restore);

  function changeCode(text: string): void {
    setCode(text);
    setCodeError(undefined);
    if (failureMessage) restore.reset();
  }

  function submitCode(): void {
    if (code.trim() === '') {
      setCodeError('emptyCode');
      return;
    }
    restore.mutate(code, {
      onSuccess(result) {
        if (isSignInComplete(result)) onSignedIn();
        if (result.status === 'failed' && result.reason === 'refused') setCodeError('unknownCode');
      },
    });
  }

  return (
    <>
      <TextField
        label={t('recoveryCode.label')}
        isLabelVisible
        placeholder="XXXX-XXXX-XXXX-…"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        error={codeError && t(`restore.${codeError}`)}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      {failureMessage && !codeError && <Notice icon={CloudOff} message={failureMessage} />}
      <Button label={t('restore.action')} isBusy={restore.isPending} onPress={submitCode} />
      <SignInOutcome result={restore.data} onDismiss={restore.reset} onSignedIn={onSignedIn} />
    </>
  );
}
