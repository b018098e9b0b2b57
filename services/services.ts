import type { Database } from '@/database/database';

import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { IdentityProvider } from './identityProvider';
import type { ImageEncoder } from './imageEncoder';
import type { IncomingShares } from './incomingShares';
import type { Localization } from './localization';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { ShareSheet } from './shareSheet';
import type { SystemSettings } from './systemSettings';
import type { TokenStore } from './tokenStore';
import type { ViewCapture } from './viewCapture';
import type { Widget } from './widget';

/** Everything that the app needs from the device. The entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  /** Opens a connection to the museum's SQLite database, without migrating it. */
  openDatabase: () => Database;
  appLifecycle: AppLifecycle;
  clock: Clock;
  crypto: Crypto;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  /** Only the providers that this platform and build support. */
  identityProviders: readonly IdentityProvider[];
  imageEncoder: ImageEncoder;
  incomingShares: IncomingShares;
  localization: Localization;
  network: Network;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  printer: Printer;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
  viewCapture: ViewCapture;
  widget: Widget;
}
