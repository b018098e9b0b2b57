import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '@/services/notifier';

import { useServices } from '../useServices';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Undefined until it is read. It is read again on foreground, since Settings can change it. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier, appLifecycle } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifier.permission,
  });
  useEffect(
    () => appLifecycle.subscribeToForeground(() => void refetch()),
    [appLifecycle, refetch],
  );
  return data;
}

export function useRequestNotificationPermission(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { t } = useTranslation('reviews');
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await notifier.setChannelName(t('notification.channelName'));
      return notifier.requestPermission();
    },
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
