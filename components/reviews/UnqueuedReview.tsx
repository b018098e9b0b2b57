import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { isReviewAnswerable } from '@/domain/reviews/reviewState';
import { useReview } from '@/hooks/reviews/useReviews';
import { useExhibit } from '@/hooks/useExhibits';
import { useToday } from '@/hooks/useToday';

import { AnswerEditor } from './AnswerEditor';
import { EmptyQueue } from './EmptyQueue';

interface UnqueuedReviewProps {
  reviewId: string;
  onClose: () => void;
}

/** The review of an old notification: since answered, skipped, expired, rescheduled or deleted. */
export function UnqueuedReview({ reviewId, onClose }: UnqueuedReviewProps): ReactNode {
  const today = useToday();
  const exhibitQuery = useExhibit(reviewId);
  const reviewQuery = useReview(reviewId);
  return (
    <QueryView query={exhibitQuery}>
      {(exhibit) => (
        <QueryView query={reviewQuery}>
          {(review) =>
            exhibit && review && isReviewAnswerable(review, today) ? (
              <AnswerEditor exhibit={exhibit} answer={review.answer} onClose={onClose} />
            ) : (
              <EmptyQueue onClose={onClose} />
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}
