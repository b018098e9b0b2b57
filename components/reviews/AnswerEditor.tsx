import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { ReviewAnswer } from '@/domain/reviews/review';
import { useRespondToReviews } from '@/hooks/reviews/useReviews';

import { AnswerButtons } from './AnswerButtons';
import { ReviewQuestion } from './ReviewQuestion';

interface AnswerEditorProps {
  exhibit: Exhibit;
  answer: ReviewAnswer | null;
  onClose: () => void;
}

/** Gives or changes the answer of one review, outside the queue. */
export function AnswerEditor({ exhibit, answer, onClose }: AnswerEditorProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: respondToReviews, isError, isIdle } = useRespondToReviews();
  // The hint must not change while the sheet closes.
  const [previousAnswer, setPreviousAnswer] = useState(answer);
  if (isIdle && previousAnswer !== answer) setPreviousAnswer(answer);

  function saveAnswer(response: ReviewAnswer): void {
    respondToReviews({ reviewIds: [exhibit.id], response }, { onSuccess: onClose });
  }

  return (
    <>
      <ReviewQuestion exhibit={exhibit} previousAnswer={previousAnswer} />
      <AnswerButtons hasSaveFailed={isError} onAnswer={saveAnswer}>
        <Button label={t('actions.close')} variant="plain" onPress={onClose} />
      </AnswerButtons>
    </>
  );
}
