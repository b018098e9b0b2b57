import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/sync/useAccountActions';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useServices } from '@/hooks/useServices';
import type { IdentityProvider } from '@/services/identityProvider';

import { ProviderButton } from './ProviderButton';
import { isSignInComplete, SignInOutcome } from './SignInOutcome';
import { useFailureMessage } from './useFailureMessage';

interface SignInButtonsProps {
  prompt: string;
  onSignedIn: () => void;
}

/** Offers each provider that the museum is not linked to yet. */
export function SignInButtons({ prompt, onSignedIn }: SignInButtonsProps): ReactNode {
  const { t } = useTranslation('account');
  const { linkedProviders } = useSyncStatus();
  const { identityProviders } = useServices();
  const signIn = useSignIn();
  const failureMessage = useFailureMessage(signIn);
  const providers = identityProviders.filter(({ name }) => !linkedProviders.includes(name));

  function startSignIn(provider: IdentityProvider): void {
    if (signIn.isPending) return;
    signIn.mutate(provider, {
      onSuccess(result) {
        if (isSignInComplete(result)) onSignedIn();
      },
    });
  }

  return (
    <>
      {providers.length > 0 && (
        <View className="gap-2 border-t border-border pb-4 pt-3">
          <Text variant="caption" tone="textSecondary" aria-live="polite" className="mb-1">
            {signIn.isPending ? t('signIn.pending') : prompt}
          </Text>
          {providers.map((provider) => (
            <ProviderButton
              key={provider.name}
              provider={provider}
              onPress={() => startSignIn(provider)}
            />
          ))}
          {failureMessage && <Notice icon={CloudOff} message={failureMessage} />}
        </View>
      )}
      <SignInOutcome result={signIn.data} onDismiss={signIn.reset} onSignedIn={onSignedIn} />
    </>
  );
}
