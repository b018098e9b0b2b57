import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { HeaderBand } from './HeaderBand';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DarkScreenHeaderProps {
  title: string;
  onClose: () => void;
  /** One `IconButton` of the `onDark` variant. */
  action?: ReactNode;
}

export function DarkScreenHeader({ title, onClose, action }: DarkScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBand isTransparent>
      <View className="min-h-[52px] flex-row items-center gap-2 px-4">
        <IconButton icon={X} label={t('actions.close')} variant="onDark" onPress={onClose} />
        <Text
          role="heading"
          variant="heading"
          tone="onPedestal"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11">{action}</View>
      </View>
    </HeaderBand>
  );
}
