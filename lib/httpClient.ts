import axios from 'axios';

const DEFAULT_TIMEOUT_MS = 30_000;

// No default Content-Type: with a JSON one, axios would serialize an upload's FormData as JSON.
export const httpClient = axios.create({
  timeout: DEFAULT_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});
