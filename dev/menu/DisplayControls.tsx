import { type ReactNode, useSyncExternalStore } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';

import type { DevSettingsStore } from '../devSettings';

/** For the browser preview. A phone has its own insets and text size. */
export function DisplayControls({ settingsStore }: { settingsStore: DevSettingsStore }): ReactNode {
  const { subscribe, getSettings, updateSettings } = settingsStore;
  const { hasSafeAreaInsets, fontScale } = useSyncExternalStore(subscribe, getSettings);

  return (
    <ChipGroup label="Display" role="group">
      <Chip
        role="checkbox"
        label="Safe-area insets"
        isSelected={hasSafeAreaInsets}
        onPress={() => updateSettings({ hasSafeAreaInsets: !hasSafeAreaInsets })}
      />
      <Chip
        role="checkbox"
        label="200% text"
        isSelected={fontScale === 2}
        onPress={() => updateSettings({ fontScale: fontScale === 2 ? 1 : 2 })}
      />
    </ChipGroup>
  );
}
