import { type ReactNode, useEffect, useState } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import type { ReviewQueueStep } from '@/domain/reviews/reviewQueue';
import { useReviewQueueStep } from '@/hooks/reviews/useReviewQueue';

import { QueueStep } from './QueueStep';

interface ReviewQueueProps {
  queuedIds: readonly string[];
  onComplete: () => void;
}

/** Steps through `queuedIds`, past any review that another device answers or deletes meanwhile. */
export function ReviewQueue({ queuedIds, onComplete }: ReviewQueueProps): ReactNode {
  const { data: currentStep, isError, refetch } = useReviewQueueStep(queuedIds);
  // The last step stays on screen while the sheet closes.
  const [visibleStep, setVisibleStep] = useState<ReviewQueueStep>();
  if (currentStep && currentStep !== visibleStep) setVisibleStep(currentStep);

  useEffect(() => {
    if (currentStep === null) onComplete();
  }, [currentStep, onComplete]);

  return (
    <QueryView query={{ data: visibleStep, isError, refetch }}>
      {(step) => <QueueStep step={step} stepCount={queuedIds.length} />}
    </QueryView>
  );
}
