import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

export const WORDMARK_HEIGHT = 52;

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-5" style={{ height: WORDMARK_HEIGHT }}>
      <Logo size={28} />
      <Text
        role="heading"
        variant="title"
        face="smallCaps"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('appName')}
      </Text>
    </View>
  );
}
