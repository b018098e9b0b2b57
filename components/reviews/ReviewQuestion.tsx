import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { ExhibitNumber } from '@/components/exhibit/ExhibitNumber';
import { getTitleVariant } from '@/components/exhibit/getTitleVariant';
import { Text } from '@/components/ui/Text';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { Language } from '@/domain/locale/locale';
import type { ReviewAnswer } from '@/domain/reviews/review';
import { getReviewTiming } from '@/domain/reviews/reviewState';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';

import { useShortDate } from './useShortDate';

const MAX_IMAGE_HEIGHT = 196;
const MIN_IMAGE_HEIGHT = 98;
const IMAGE_ASPECT_RATIO = 6 / 7;
// The text and buttons of the tallest prompt. On a short screen the image shrinks to fit them.
const RESERVED_HEIGHT = 520;
// A longer title needs two lines, and is split after the name instead of within the suffix.
const MAX_INLINE_TITLE_LENGTHS: Record<Language, number> = { en: 22, es: 22, ja: 9, ko: 13 };

interface ReviewQuestionProps {
  exhibit: Exhibit;
  previousAnswer?: ReviewAnswer | null;
}

export function ReviewQuestion({ exhibit, previousAnswer }: ReviewQuestionProps): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  const formatShortDate = useShortDate();
  const { language } = useLocale();
  const today = useToday();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const availableHeight = windowHeight - RESERVED_HEIGHT * fontScale;
  const height = Math.max(MIN_IMAGE_HEIGHT, Math.min(availableHeight, MAX_IMAGE_HEIGHT));
  const width = height * IMAGE_ASPECT_RATIO;
  const layout = exhibit.title.length > MAX_INLINE_TITLE_LENGTHS[language] ? 'stacked' : 'inline';

  return (
    <View className="items-center pb-6 pt-3">
      <View
        className="overflow-hidden rounded-b-input"
        style={{ borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 }}
      >
        <ExhibitImage exhibit={exhibit} width={width} height={height} />
      </View>
      <Text variant="label" tone="emphasis" className="mt-5 text-center">
        <ExhibitNumber number={exhibit.number} />
        {` · ${t(`timing.${getReviewTiming(exhibit.letGoAt, today)}`)}`}
      </Text>
      <Text
        role="heading"
        variant={getTitleVariant(exhibit.title, 'headline')}
        className="my-2 max-w-full text-center"
      >
        <Trans
          t={t}
          i18nKey="prompt.question"
          components={{
            exhibit: <ExhibitLabel exhibit={exhibit} layout={layout} variant="headline" />,
          }}
        />
      </Text>
      <Text tone="textSecondary" className="text-center">
        {previousAnswer
          ? t('prompt.answeredHint', { answer: t(`common:answers.${previousAnswer}`) })
          : t('prompt.hint', { date: formatShortDate(exhibit.letGoAt) })}
      </Text>
    </View>
  );
}
