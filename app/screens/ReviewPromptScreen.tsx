import { CommonActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { ReviewPrompt } from '@/components/reviews/ReviewPrompt';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import type { RootScreenProps } from '@/lib/routes';

export function ReviewPromptScreen({
  navigation,
  route,
}: RootScreenProps<'ReviewPrompt'>): ReactNode {
  const reviewId = route.params?.reviewId;
  const [isOpen, setIsOpen] = useState(true);
  const closePrompt = (): void => setIsOpen(false);
  useAndroidBackButton(closePrompt);

  // A share or the widget's link can open Capture above this route.
  useEffect(() => navigation.addListener('blur', () => setIsOpen(false)), [navigation]);

  function removeRoute(): void {
    const target = navigation.getState().key;
    navigation.dispatch({ ...CommonActions.goBack(), source: route.key, target });
  }

  return (
    <ReviewPrompt
      key={reviewId}
      reviewId={reviewId}
      isOpen={isOpen}
      onClose={closePrompt}
      onClosed={removeRoute}
    />
  );
}
