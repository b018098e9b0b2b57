import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type TextVariant, TYPE_STYLES } from '@/constants/typography';

import { Icon } from './Icon';

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon that is centred on the first line of the text beside it, at any font scale. */
export function FirstLineIcon({ textVariant, ...iconProps }: FirstLineIconProps): ReactNode {
  const height = TYPE_STYLES[textVariant].lineHeight * useWindowDimensions().fontScale;
  return (
    <View className="justify-center" style={{ height }}>
      <Icon {...iconProps} />
    </View>
  );
}
