export const EXPO_ENVIRONMENT = {
  // Keeps the Expo CLI from downloading tools, sending telemetry or announcing itself over mDNS.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  // NativeWind evaluates app.config.ts, whose widget plugin warns without this. Metro signs nothing.
  APPLE_TEAM_ID: '0000000000',
};
