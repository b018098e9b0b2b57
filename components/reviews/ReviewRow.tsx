import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getReviewState, isReviewAnswerable } from '@/domain/reviews/reviewState';
import { useReview } from '@/hooks/reviews/useReviews';
import { useReviewTime } from '@/hooks/reviews/useReviewTime';

import { AnswerEditor } from './AnswerEditor';
import { RetryRow } from './RetryRow';
import { useShortDate } from './useShortDate';

export function ReviewRow({ exhibit }: { exhibit: Exhibit }): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  const formatShortDate = useShortDate();
  const time = useReviewTime();
  const { data: review, isError, refetch } = useReview(exhibit.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const row = { icon: Hourglass, label: t('row.label') };

  if (isError) return <RetryRow {...row} onRetry={refetch} />;
  if (!review) return <ListRow {...row} />;
  if (!isReviewAnswerable(review, time.today)) {
    return <ListRow {...row} value={t('row.dueDate', { date: formatShortDate(review.dueAt) })} />;
  }

  const value = review.answer
    ? t(`common:answers.${review.answer}`)
    : t(`row.states.${getReviewState(review, exhibit.letGoAt, time)}`);
  return (
    <>
      <ListRow {...row} value={value} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} label={row.label} hasCloseButton={false} onClose={closeSheet}>
        <AnswerEditor exhibit={exhibit} answer={review.answer} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
