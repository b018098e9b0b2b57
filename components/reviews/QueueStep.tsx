import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useToast } from '@/components/ui/useToast';
import type { ReviewResponse } from '@/domain/reviews/review';
import type { ReviewQueueStep } from '@/domain/reviews/reviewQueue';
import { useRespondToReviews } from '@/hooks/reviews/useReviews';
import { useRepeatedTapCheck } from '@/hooks/useRepeatedTapCheck';
import { useServices } from '@/hooks/useServices';

import { AnswerButtons } from './AnswerButtons';
import { ReviewQuestion } from './ReviewQuestion';

interface QueueStepProps {
  step: ReviewQueueStep;
  stepCount: number;
}

export function QueueStep({ step, stepCount }: QueueStepProps): ReactNode {
  const { t } = useTranslation('reviews');
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { mutate: respondToReviews, isError } = useRespondToReviews();
  const isRepeatedTap = useRepeatedTapCheck();
  const { exhibit, index, openReviewIds } = step;
  useAnnouncement(t('notification.single', { title: exhibit.title }));

  function saveResponse(response: ReviewResponse): void {
    if (isRepeatedTap()) return;
    respondToReviews({ reviewIds: [exhibit.id], response });
  }

  function answerRemainingReviews(): void {
    const message = t('prompt.restAnswered', { count: openReviewIds.length });
    haptics.playFeedback('lightImpact');
    respondToReviews(
      { reviewIds: openReviewIds, response: 'no_regret' },
      { onSuccess: () => showToast({ message }) },
    );
  }

  return (
    <View>
      {stepCount > 1 && (
        <View className="absolute left-0 top-2 z-10">
          <Badge label={t('prompt.progress', { position: index + 1, total: stepCount })} />
        </View>
      )}
      <FadeIn key={exhibit.id}>
        <ReviewQuestion exhibit={exhibit} />
      </FadeIn>
      <AnswerButtons hasSaveFailed={isError} onAnswer={saveResponse}>
        <Button label={t('prompt.skip')} variant="plain" onPress={() => saveResponse('skip')} />
        {/* It stays for the last step, so that the other buttons do not move under the thumb. */}
        {stepCount > 1 && (
          <View className="border-t border-border pt-1.5">
            <Button
              label={t('prompt.answerRest')}
              variant="plain"
              isDisabled={openReviewIds.length === 1}
              onPress={answerRemainingReviews}
            />
          </View>
        )}
      </AnswerButtons>
    </View>
  );
}
