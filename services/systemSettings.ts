export interface SystemSettings {
  /** Opens this app's page in the system's Settings. */
  openAppSettings: () => void;
}
