import { createEmitter } from '@/lib/emitter';
import type { MuseumChange } from '@/lib/museumChange';
import { deleteObsoleteFiles } from '@/repositories/mediaFileRepository';
import { createSyncEngine } from '@/sync/syncEngine';

import { createFakeServices } from './fakeServices';

/** Returns fake services, online, with a real sync engine that has not been started. */
export async function createEngineServices(apiUrl: string, options = {}) {
  const services = { ...(await createFakeServices(options)), apiUrl };
  const changes = createEmitter<MuseumChange>();
  changes.subscribe(() => deleteObsoleteFiles(services.database, services.fileStore));
  services.network.setOnline(true);
  return { ...services, changes, engine: createSyncEngine(services, services.database, changes) };
}
