import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { PermissionSheet } from '@/components/reviews/PermissionSheet';
import { useReminderUpdates } from '@/hooks/reviews/useReminderUpdates';
import { useServices } from '@/hooks/useServices';

export function ReviewEffects(): ReactNode {
  const navigation = useNavigation();
  const { notifier } = useServices();
  useReminderUpdates();

  useEffect(
    () => notifier.subscribeToTaps((reviewId) => navigation.navigate('ReviewPrompt', { reviewId })),
    [notifier, navigation],
  );

  return <PermissionSheet />;
}
