import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Text } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';
import { FONT_FAMILIES } from '@/constants/typography';
import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';

import { BellJarIllustration } from './BellJarIllustration';

export function EmptyGalleryIllustration(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outline = { stroke: colors.borderStrong, strokeWidth: 0.8 };
  const numberPrefix = t('exhibitNumber', { number: '' }).trim();
  return (
    <BellJarIllustration>
      <Path d="M100 31v55" {...outline} />
      <G transform="rotate(-7 100 86)">
        <Path d="M90 82h20l12 12v38q0 3-3 3H81q-3 0-3-3V94z" fill={colors.surface} {...outline} />
        <Circle cx={100} cy={89} r={2.2} fill={colors.header} {...outline} />
        <Text
          x={100}
          y={108}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.smallCaps}
          fontSize={10}
          fill={colors.emphasis}
        >
          {numberPrefix}
        </Text>
        <Text
          x={100}
          y={125}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.regular}
          fontSize={19}
          fill={colors.textPrimary}
        >
          {padExhibitNumber(1)}
        </Text>
      </G>
    </BellJarIllustration>
  );
}
