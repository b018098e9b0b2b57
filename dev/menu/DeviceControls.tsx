import { type ReactNode, useSyncExternalStore } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useToday } from '@/hooks/useToday';

import type { DevSettingsStore } from '../devSettings';

const CONDITIONS = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isCameraDenied', label: 'Camera denied' },
  { key: 'areNotificationsDenied', label: 'Notifications denied' },
  { key: 'shouldSavesFail', label: 'Saves fail' },
  { key: 'shouldNextLaunchFail', label: 'Next launch fails' },
] as const;
const LOCALE_TAGS = [null, 'en-US', 'es-ES', 'es-MX', 'ja-JP', 'ko-KR', 'fr-FR'];
const TEST_ACCOUNTS = ['alice', 'bob'];

export function DeviceControls({ settingsStore }: { settingsStore: DevSettingsStore }): ReactNode {
  const { subscribe, getSettings, updateSettings } = settingsStore;
  const settings = useSyncExternalStore(subscribe, getSettings);
  const today = useToday();

  function advanceClock(dayCount: number): void {
    updateSettings({ clockOffsetDays: settings.clockOffsetDays + dayCount });
  }

  return (
    <>
      <ChipGroup label={`Clock: ${today}`} role="group">
        <Chip role="button" label="+1 day" onPress={() => advanceClock(1)} />
        <Chip role="button" label="+30 days" onPress={() => advanceClock(30)} />
        <Chip
          role="button"
          label="Real time"
          onPress={() => updateSettings({ clockOffsetDays: 0 })}
        />
      </ChipGroup>
      <ChipGroup label="Conditions" role="group">
        {CONDITIONS.map(({ key, label }) => (
          <Chip
            key={key}
            role="checkbox"
            label={label}
            isSelected={settings[key]}
            onPress={() => updateSettings({ [key]: !settings[key] })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Language">
        {LOCALE_TAGS.map((localeTag) => (
          <Chip
            key={localeTag}
            label={localeTag ?? 'Device'}
            isSelected={settings.localeTag === localeTag}
            onPress={() => updateSettings({ localeTag })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Test login for Apple and Google">
        {TEST_ACCOUNTS.map((testAccount) => (
          <Chip
            key={testAccount}
            label={testAccount}
            isSelected={settings.testAccount === testAccount}
            onPress={() => updateSettings({ testAccount })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
