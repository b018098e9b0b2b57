const LOCAL_API_URL = 'http://127.0.0.1:4000';

/** app.config.ts refuses a release build whose `EXPO_PUBLIC_API_URL` is missing or not HTTPS. */
export function getApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || LOCAL_API_URL;
}
