import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeIn } from './FadeIn';
import { useTimeout } from './useTimeout';

// Most reads finish sooner, and a placeholder would only flicker.
const DISPLAY_DELAY_MS = 200;

/** `children` replace the default blocks. */
export function LoadingPlaceholder({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);

  if (!isVisible) return null;
  return (
    <FadeIn>
      <View accessible role="progressbar" aria-label={t('loading')}>
        {children ?? (
          <View className="gap-4 p-5">
            <View className="h-56 rounded-card bg-surfaceMuted" />
            <View className="h-28 rounded-card bg-surfaceMuted" />
            <View className="h-28 rounded-card bg-surfaceMuted" />
          </View>
        )}
      </View>
    </FadeIn>
  );
}
