import { type ReactNode, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';

import type { DevEnvironment } from '../devEnvironment';
import { DeviceControls } from './DeviceControls';
import { DisplayControls } from './DisplayControls';
import { MuseumControls } from './MuseumControls';
import { NotificationBanner } from './NotificationBanner';
import { QueryControls } from './QueryControls';
import { WidgetPreview } from './WidgetPreview';

/** A slim handle on the screen's left edge that opens the dev menu. */
export function DevTools({ environment }: { environment: DevEnvironment }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  const widgetSnapshot = environment.getWidgetSnapshot();

  return (
    <>
      {environment.fakeNotifier && <NotificationBanner notifier={environment.fakeNotifier} />}
      <Pressable
        role="button"
        aria-label="Dev menu"
        testID="dev-menu-handle"
        className="absolute left-0 top-1/2 h-14 w-5 justify-center"
        onPress={() => setIsMenuOpen(true)}
      >
        <View className="h-11 w-1.5 rounded-r-full bg-borderStrong opacity-60" />
      </Pressable>
      <Sheet title="Dev menu" isOpen={isMenuOpen} onClose={closeMenu}>
        <View className="gap-4">
          <MuseumControls environment={environment} onDone={closeMenu} />
          <DeviceControls settingsStore={environment.settingsStore} />
          {Platform.OS === 'web' && <DisplayControls settingsStore={environment.settingsStore} />}
          <QueryControls onDone={closeMenu} />
          {widgetSnapshot && <WidgetPreview snapshot={widgetSnapshot} />}
        </View>
      </Sheet>
    </>
  );
}
