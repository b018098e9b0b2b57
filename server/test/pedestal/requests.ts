import type { createClient } from '../support/client.js';

export type Client = Awaited<ReturnType<typeof createClient>>;

export function postPedestal(client: Client, exhibitId: string, body?: object) {
  return client.request({ method: 'POST', url: `/exhibits/${exhibitId}/pedestal`, body });
}

export function deletePedestal(client: Client, exhibitId: string) {
  return client.request({ method: 'DELETE', url: `/exhibits/${exhibitId}/pedestal` });
}
