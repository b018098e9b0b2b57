import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { z } from 'zod';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

if (existsSync('.env')) process.loadEnvFile('.env');

const environment = z
  .object({
    EXPO_PUBLIC_API_URL: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    METRO_PORT: z.string().default('8081'),
    PORT: z.string().default('4000'),
  })
  .parse(process.env);

const metroPort = environment.METRO_PORT;
const apiUrl = environment.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${environment.PORT}`;
// Metro is offered to the local network only when the API is.
const isLoopbackOnly = LOOPBACK_HOSTS.includes(environment.HOST);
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
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  // The app works offline, so it keeps running when the server cannot start.
  { prefixColors: ['green', 'yellow'], successCondition: 'command-app' },
);

result.catch(() => {
  process.exitCode = 1;
});
