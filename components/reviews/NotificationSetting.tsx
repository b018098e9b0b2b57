import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { useNotificationPermission } from '@/hooks/reviews/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { RetryRow } from './RetryRow';
import { useEnableNotifications } from './useEnableNotifications';

export function NotificationSetting(): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  const { systemSettings } = useServices();
  const { data: settings, isError, refetch } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const permission = useNotificationPermission();
  const enableNotifications = useEnableNotifications();
  const showSaveError = useSaveErrorToast();
  const label = t('setting.label');

  function changeSetting(notificationsOn: boolean): void {
    updateSettings({ notificationsOn }, { onError: showSaveError });
    if (notificationsOn && permission === 'undetermined') enableNotifications();
  }

  if (isError) return <RetryRow icon={Bell} label={label} onRetry={refetch} />;

  // The switch stays off until the system has asked, so that turning it on shows that prompt.
  const toggle = settings && (
    <Switch
      label={label}
      value={settings.notificationsOn && permission !== 'undetermined'}
      onValueChange={changeSetting}
    />
  );
  return (
    <>
      <ListRow icon={Bell} label={label} trailing={toggle} />
      {permission === 'denied' && (
        <View className="pb-4">
          <Notice
            icon={BellOff}
            message={t('setting.denied')}
            action={{
              label: t('common:actions.openSettings'),
              onPress: systemSettings.openAppSettings,
            }}
          />
        </View>
      )}
    </>
  );
}
