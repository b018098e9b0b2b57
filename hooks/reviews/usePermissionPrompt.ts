import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { reportError } from '@/lib/reportError';
import {
  completePermissionPrompt,
  isPermissionPromptNeeded,
} from '@/repositories/permissionPromptRepository';

import { useMuseumMutation } from '../useMuseumMutation';
import { useMuseumQuery } from '../useMuseumQuery';
import { useNotificationPermission } from './useNotificationPermission';
import { useReviewTime } from './useReviewTime';

interface PermissionPrompt {
  isPromptDue: boolean;
  completePrompt: () => void;
}

// `useNavigationState` requires a navigator above the caller, and effects have only the container.
function useIsGalleryFocused(): boolean {
  const navigation = useNavigation();
  return useSyncExternalStore(
    useCallback((listener) => navigation.addListener('state', listener), [navigation]),
    () => {
      const topRoute = navigation.getState()?.routes.at(-1);
      if (topRoute?.name !== 'Tabs') return false;
      return (getFocusedRouteNameFromRoute(topRoute) ?? 'Gallery') === 'Gallery';
    },
  );
}

/** The prompt is due in the Gallery after the first save, import or restore that needs a reminder. */
export function usePermissionPrompt(): PermissionPrompt {
  const isGalleryFocused = useIsGalleryFocused();
  const isUndetermined = useNotificationPermission() === 'undetermined';
  const time = useReviewTime();
  const { data: isNeeded = false } = useMuseumQuery(
    ['permissionPrompt', isUndetermined, time],
    (database) => isUndetermined && isPermissionPromptNeeded(database, time),
  );
  const completion = useMuseumMutation(completePermissionPrompt);

  return {
    // The prompt must close even when its completion cannot be stored.
    isPromptDue: isNeeded && isGalleryFocused && !completion.isError,
    completePrompt: () => completion.mutate(undefined, { onError: reportError }),
  };
}
