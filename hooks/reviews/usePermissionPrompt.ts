import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { reportError } from '@/lib/reportError';
import { permissionPromptState } from '@/repositories/permissionPromptRepository';

import { useNewExhibitListener } from '../gallery/useNewExhibitListener';
import { useMuseum } from '../useMuseum';
import { useSettings } from '../useSettings';
import { useNotificationPermission } from './useNotificationPermission';

interface PermissionPrompt {
  isPromptDue: boolean;
  completePrompt: () => void;
}

// `useNavigationState` requires a navigator above the caller, and effects have only the container.
function useTopRouteName(): string | undefined {
  const navigation = useNavigation();
  return useSyncExternalStore(
    useCallback((listener) => navigation.addListener('state', listener), [navigation]),
    () => navigation.getState()?.routes.at(-1)?.name,
  );
}

/** The prompt is due after the first save in Capture, whenever no screen covers the tabs. */
export function usePermissionPrompt(): PermissionPrompt {
  const { database } = useMuseum();
  const topRouteName = useTopRouteName();
  const permission = useNotificationPermission();
  const { data: settings } = useSettings();
  const [status, setStatus] = useState(() => permissionPromptState.read(database));

  function saveStatus(nextStatus: NonNullable<typeof status>): void {
    setStatus(nextStatus);
    try {
      permissionPromptState.write(database, nextStatus);
    } catch (error) {
      reportError(error);
    }
  }

  useNewExhibitListener(() => {
    if (status === null && topRouteName === 'Capture') saveStatus('pending');
  });

  const isPermissionNeeded = permission === 'undetermined' && settings?.notificationsOn === true;
  return {
    isPromptDue: isPermissionNeeded && status === 'pending' && topRouteName === 'Tabs',
    completePrompt: () => saveStatus('completed'),
  };
}
