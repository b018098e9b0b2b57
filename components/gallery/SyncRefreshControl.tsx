import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/components/ui/useTheme';
import { useSyncNow } from '@/hooks/sync/useSyncNow';

/** Forwards every prop: on Android, a ScrollView passes itself as the child of this element. */
export function SyncRefreshControl(props: Omit<RefreshControlProps, 'refreshing'>): ReactNode {
  const { colors } = useTheme();
  const syncNow = useSyncNow();
  return (
    <RefreshControl
      refreshing={syncNow.isPending}
      onRefresh={() => syncNow.mutate()}
      tintColor={colors.emphasis}
      colors={[colors.emphasis]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
