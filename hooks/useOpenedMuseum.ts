import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { prepareDatabase } from '@/database/prepareDatabase';
import { resolveLocale } from '@/domain/locale/locale';
import { createEmitter } from '@/lib/emitter';
import type { MuseumChange } from '@/lib/museumChange';
import { reportError } from '@/lib/reportError';
import { deleteUnusedImportPhotos } from '@/repositories/importPhotoRepository';
import { deleteObsoleteFiles } from '@/repositories/mediaFileRepository';
import { initializeSettings } from '@/repositories/settingsRepository';
import type { Services } from '@/services/services';

import type { Museum } from './useMuseum';
import { refreshMuseumQueries } from './useMuseumQuery';
import { useServices } from './useServices';

function openMuseum(services: Services, queryClient: QueryClient): Museum | null {
  try {
    const database = services.openDatabase();
    prepareDatabase(database);
    initializeSettings(
      database,
      resolveLocale(services.localization.getLocales()).regionalCurrency,
    );
    deleteUnusedImportPhotos(database, services.fileStore);

    const changes = createEmitter<MuseumChange>();
    changes.subscribe(() => refreshMuseumQueries(queryClient));
    changes.subscribe(() => deleteObsoleteFiles(database, services.fileStore));
    return { database, changes };
  } catch (error) {
    reportError(error);
    return null;
  }
}

interface OpenedMuseum {
  /** Null when the database failed to open. The database is left as it was. */
  museum: Museum | null;
  retryOpen: () => void;
}

export function useOpenedMuseum(): OpenedMuseum {
  const services = useServices();
  const queryClient = useQueryClient();
  const [museum, setMuseum] = useState(() => openMuseum(services, queryClient));
  return { museum, retryOpen: () => setMuseum(openMuseum(services, queryClient)) };
}
