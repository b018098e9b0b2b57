import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as SystemText } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { useTheme } from '@/components/ui/useTheme';
import { PROVIDER_BUTTON_COLORS } from '@/constants/providerColors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { IdentityProvider } from '@/services/identityProvider';

import { ProviderLogo } from './ProviderLogo';

interface ProviderButtonProps {
  provider: IdentityProvider;
  onPress: () => void;
}

export function ProviderButton({ provider, onPress }: ProviderButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const { colorScheme } = useTheme();
  const label = t(`signIn.${provider.name}`);
  if (provider.SignInButton) {
    return <provider.SignInButton label={label} colorScheme={colorScheme} onPress={onPress} />;
  }

  const { fill, border, text } = PROVIDER_BUTTON_COLORS[provider.name][colorScheme];
  return (
    <PressableScale
      aria-label={label}
      className="min-h-11 flex-row items-center justify-center gap-2 rounded-input border px-3 py-2"
      style={{ backgroundColor: fill, borderColor: border }}
      onPress={onPress}
    >
      <ProviderLogo provider={provider.name} textColor={text} />
      <SystemText
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink text-center font-medium"
        style={{ color: text, fontSize: 16 }}
      >
        {label}
      </SystemText>
    </PressableScale>
  );
}
