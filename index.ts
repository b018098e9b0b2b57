import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactNode, useState } from 'react';

import { App } from '@/app/App';
import { reportError } from '@/lib/reportError';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerWidgetTask } from '@/services/device/widget';

// The widget's background task also evaluates this file, so the services start with the first render.
function Root(): ReactNode {
  const [services] = useState(createDeviceServices);
  return createElement(App, { services });
}

// ThemeProvider hides the splash screen once the fonts have loaded.
preventAutoHideAsync().catch(reportError);
registerWidgetTask();
registerRootComponent(Root);
