import { type ReactNode, useEffect } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { SheetPanel, type SheetProps } from '@/components/ui/SheetPanel';
import { useToast } from '@/components/ui/useToast';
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

  // Toasts are drawn above routes: the Undo of a back-dated save would cover the answers.
  const { hideToast } = useToast();
  useEffect(() => hideToast(), [hideToast]);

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
