import type { WidgetSnapshot } from '@/domain/widget/widgetSnapshot';
import { createEmitter } from '@/lib/emitter';
import type { IncomingFile } from '@/services/documentPicker';
import type { Services } from '@/services/services';

import type { DevSettingsStore } from './devSettings';
import type { FakeNotifier } from './fakes/FakeNotifier';
import {
  overrideClock,
  overrideLocalization,
  overrideNetwork,
  overrideNotifier,
  overrideOpenDatabase,
  overridePhotoPicker,
  subscribeToBoth,
} from './serviceOverrides';
import { addTestLogins } from './testLogins';

export interface DevEnvironment {
  services: Services;
  settingsStore: DevSettingsStore;
  simulateShare: (files: IncomingFile[]) => void;
  getWidgetSnapshot: () => WidgetSnapshot | null;
  /** Set where no system shows notifications, so that the dev tools draw them. */
  fakeNotifier?: FakeNotifier;
}

/** Puts `services` under the control of the dev menu. */
export function addDevControls(
  services: Services,
  settingsStore: DevSettingsStore,
): DevEnvironment {
  const simulatedShares = createEmitter<IncomingFile[]>();
  let widgetSnapshot: WidgetSnapshot | null = null;

  return {
    settingsStore,
    simulateShare: simulatedShares.emit,
    getWidgetSnapshot: () => widgetSnapshot,
    services: {
      ...services,
      // On a phone, these settings change only while the app is in the background.
      appLifecycle: {
        subscribeToForeground: subscribeToBoth(
          services.appLifecycle.subscribeToForeground,
          settingsStore.subscribe,
        ),
      },
      clock: overrideClock(services.clock, settingsStore),
      identityProviders: addTestLogins(services, settingsStore),
      incomingShares: {
        subscribe: subscribeToBoth(services.incomingShares.subscribe, simulatedShares.subscribe),
      },
      localization: overrideLocalization(services.localization, settingsStore),
      network: overrideNetwork(services.network, settingsStore),
      notifier: overrideNotifier(services.notifier, settingsStore),
      openDatabase: overrideOpenDatabase(services.openDatabase, settingsStore),
      photoPicker: overridePhotoPicker(services.photoPicker, settingsStore),
      widget: {
        showSnapshot(snapshot) {
          widgetSnapshot = snapshot;
          return services.widget.showSnapshot(snapshot);
        },
      },
    },
  };
}
