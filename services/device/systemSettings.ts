import { Linking } from 'react-native';

import { reportError } from '@/lib/reportError';

import type { SystemSettings } from '../systemSettings';

export function createDeviceSystemSettings(): SystemSettings {
  return { openAppSettings: () => void Linking.openSettings().catch(reportError) };
}
