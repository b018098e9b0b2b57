import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

// Fixed values, so that a check does not depend on the developer's `.env`.
const CHECK_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  APP_IDENTIFIER: 'org.example.museum',
  APP_BUILD_NUMBER: '7',
  APPLE_TEAM_ID: 'ABCDE12345',
  EXPO_PUBLIC_API_URL: 'https://vitrine.invalid',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'vitrine-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function runExpo(cliArguments: readonly string[], workingDirectory: string): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    { cwd: workingDirectory, env: { ...process.env, ...CHECK_ENVIRONMENT }, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(
      `expo ${cliArguments.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
}
