import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { SheetPanel, type SheetProps } from '@/components/ui/SheetPanel';
import { useQueuedReviewIds } from '@/hooks/reviews/useReviewQueue';

import { EmptyQueue } from './EmptyQueue';
import { ReviewQueue } from './ReviewQueue';
import { UnqueuedReview } from './UnqueuedReview';

interface ReviewPromptProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  /** The review of a tapped notification. It is shown when no review awaits an answer. */
  reviewId?: string;
}

export function ReviewPrompt({ reviewId, ...sheetProps }: ReviewPromptProps): ReactNode {
  const query = useQueuedReviewIds();
  const { onClose } = sheetProps;

  function renderContent(queuedIds: string[]): ReactNode {
    if (queuedIds.length > 0) return <ReviewQueue queuedIds={queuedIds} onComplete={onClose} />;
    if (reviewId !== undefined) return <UnqueuedReview reviewId={reviewId} onClose={onClose} />;
    return <EmptyQueue onClose={onClose} />;
  }

  // Every button of the queue records an outcome, so leaving it for later needs its own.
  return (
    <SheetPanel hasCloseButton={query.data?.length !== 0} {...sheetProps}>
      <QueryView query={query}>{renderContent}</QueryView>
    </SheetPanel>
  );
}
