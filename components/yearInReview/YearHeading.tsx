import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';

interface YearHeadingProps {
  summary: YearInReview;
  /** Sets the two counts smaller, on one line when they fit. */
  isCompact?: boolean;
  allowFontScaling?: boolean;
}

export function YearHeading({
  summary,
  isCompact = false,
  allowFontScaling,
}: YearHeadingProps): ReactNode {
  const { t } = useTranslation('yearInReview');
  const count = summary.exhibitCount;
  const variant = isCompact ? 'subtitle' : 'headline';
  return (
    <View className="z-10 items-center gap-1 px-4">
      <Text
        role="heading"
        variant="display"
        face="smallCaps"
        tone="onPedestal"
        allowFontScaling={allowFontScaling}
      >
        {summary.year}
      </Text>
      <View
        className={
          isCompact ? 'flex-row flex-wrap justify-center gap-x-1.5 self-stretch' : 'self-stretch'
        }
      >
        <Text
          variant={variant}
          tone="onPedestal"
          allowFontScaling={allowFontScaling}
          className="text-center"
        >
          {t('letGoCount', { count })}
        </Text>
        <Text
          variant={variant}
          face="italic"
          tone="onPedestalSecondary"
          allowFontScaling={allowFontScaling}
          className="text-center"
        >
          {t('storyCount', { count })}
        </Text>
      </View>
    </View>
  );
}
