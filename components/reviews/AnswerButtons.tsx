import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { REVIEW_ANSWERS, type ReviewAnswer } from '@/domain/reviews/review';
import { useServices } from '@/hooks/useServices';

const ANSWER_ICONS = { no_regret: Sun, some_regret: CloudSun };

interface AnswerButtonsProps extends PropsWithChildren {
  hasSaveFailed: boolean;
  onAnswer: (answer: ReviewAnswer) => void;
}

/** The two answers, with equal emphasis, above the secondary buttons in `children`. */
export function AnswerButtons({
  hasSaveFailed,
  onAnswer,
  children,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectAnswer(answer: ReviewAnswer): void {
    haptics.playFeedback('lightImpact');
    onAnswer(answer);
  }

  return (
    <View className="gap-1.5">
      {hasSaveFailed && (
        <View className="mb-1.5">
          <Notice variant="error" message={t('errors.saveFailed')} />
        </View>
      )}
      <ButtonRow>
        {REVIEW_ANSWERS.map((answer) => (
          <Button
            key={answer}
            label={t(`answers.${answer}`)}
            icon={ANSWER_ICONS[answer]}
            variant="outline"
            onPress={() => selectAnswer(answer)}
          />
        ))}
      </ButtonRow>
      {children}
    </View>
  );
}
