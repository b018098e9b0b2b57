import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

if (existsSync('.env')) process.loadEnvFile('.env');

const metroPort = process.env.METRO_PORT ?? '8081';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${process.env.PORT ?? '4000'}`;
// Metro is offered to the local network only when the API is.
const isLoopbackOnly = LOOPBACK_HOSTS.includes(process.env.HOST ?? '127.0.0.1');
const metroHost = isLoopbackOnly ? 'localhost' : new URL(apiUrl).hostname;

console.log(`
  Browser preview     http://localhost:${metroPort}
  Development build   http://${metroHost}:${metroPort}${isLoopbackOnly ? '  (for a real phone, see .env.example)' : ''}
  API server          ${apiUrl}

  Ctrl-C stops both.
`);

const serverCommand = existsSync('server/node_modules')
  ? 'npm run dev --prefix server --silent'
  : 'echo "The server is not installed, so the app runs offline. Run: npm ci --prefix server"';

const { result } = concurrently(
  [
    { name: 'server', command: serverCommand },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${metroPort} ${isLoopbackOnly ? '--localhost' : ''}`,
      env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  // The app works offline, so it keeps running when the server cannot start.
  { prefixColors: ['green', 'yellow'], successCondition: 'command-app' },
);

result.catch(() => {
  process.exitCode = 1;
});
