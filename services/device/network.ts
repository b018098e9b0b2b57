import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createEmitter } from '@/lib/emitter';
import { reportError } from '@/lib/reportError';

import type { Network } from '../network';
import { createDeviceAppLifecycle } from './appLifecycle';

export function createDeviceNetwork(): Network {
  const changes = createEmitter();
  // The first reading is asynchronous. Starting offline would flash a notice on every launch.
  let isOnline = true;

  // `isInternetReachable` is false on a local network that reaches the server but not the internet.
  function applyState({ isConnected = true }: NetworkState): void {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    changes.emit();
  }

  function refreshState(): void {
    getNetworkStateAsync().then(applyState, reportError);
  }

  addNetworkStateListener(applyState);
  // A suspended app receives no events.
  createDeviceAppLifecycle().subscribeToForeground(refreshState);
  refreshState();

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
