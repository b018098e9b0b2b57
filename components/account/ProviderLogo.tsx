import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { GOOGLE_LOGO_COLORS } from '@/constants/providerColors';
import type { LinkedProvider } from '@/domain/sync/account';

const APPLE_PATH =
  'M12 7.2c1.3 0 2.2-1 3.9-1 1.5 0 3 .8 3.9 2.1-3.2 2-2.7 6.6.7 8-1 2.6-2.9 5.7-4.9 5.7-1.3 0-1.9-.8-3.4-.8S10 22 8.7 22C6 22 3.2 17 3.2 12.5 3.2 8.4 5.8 6.2 8.3 6.2c1.6 0 2.6 1 3.7 1ZM11.9 5.8C11.7 3.6 13.7 1.2 16 1c.3 2.4-1.8 4.9-4.1 4.8Z';

interface ProviderLogoProps {
  provider: LinkedProvider;
  /** Apple's logo takes the colour of the button's text. */
  textColor: string;
}

export function ProviderLogo({ provider, textColor }: ProviderLogoProps): ReactNode {
  if (provider === 'apple') {
    return (
      <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
        <Path d={APPLE_PATH} fill={textColor} />
      </Svg>
    );
  }
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24" fill="none" strokeWidth={4.4}>
      <Path d="M17.9 5.5A8.8 8.8 0 0 0 4 8.3" stroke={GOOGLE_LOGO_COLORS.red} />
      <Path d="M4 8.3a8.8 8.8 0 0 0 0 7.4" stroke={GOOGLE_LOGO_COLORS.yellow} />
      <Path d="M4 15.7a8.8 8.8 0 0 0 13.7 3" stroke={GOOGLE_LOGO_COLORS.green} />
      <Path d="M17.7 18.7a8.8 8.8 0 0 0 3.1-6.5H12" stroke={GOOGLE_LOGO_COLORS.blue} />
    </Svg>
  );
}
