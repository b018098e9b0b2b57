import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';

import { DevTools } from './menu/DevTools';

// This comes first because it evaluates `expo`, which installs the loader of dynamic imports.
registerRootComponent(DevRoot);

const platformModule =
  Platform.OS === 'web' ? import('./browserServices') : import('./phoneServices');
const environmentPromise = platformModule.then((module) => module.createDevEnvironment());

function DevApp(): ReactNode {
  const environment = use(environmentPromise);
  return (
    <App services={environment.services}>
      <DevTools environment={environment} />
    </App>
  );
}

function DevRoot(): ReactNode {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
