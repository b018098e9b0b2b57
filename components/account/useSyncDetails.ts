import { useTranslation } from 'react-i18next';

import { sumExhibitCounts } from '@/domain/patterns/aggregates';
import { usePendingBackup } from '@/hooks/sync/usePendingBackup';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { useYearCounts } from '@/hooks/useExhibits';

/** Returns a line such as "42 exhibits · synced 2 minutes ago" or "3 changes waiting". */
export function useSyncDetails(): string {
  const { t } = useTranslation(['account', 'common']);
  const elapsedTime = useElapsedTime(useSyncStatus().lastSyncedAt);
  const { changeCount = 0, photoCount = 0 } = usePendingBackup().data ?? {};
  const yearCounts = useYearCounts().data;

  const details: string[] = [];
  if (changeCount > 0) details.push(t('waiting.changes', { count: changeCount }));
  if (photoCount > 0) details.push(t('waiting.photos', { count: photoCount }));
  if (details.length === 0 && yearCounts) {
    details.push(t('common:exhibitCount', { count: sumExhibitCounts(yearCounts) }));
  }
  if (elapsedTime) details.push(t(`synced.${elapsedTime.unit}`, { count: elapsedTime.count }));
  return details.join(' · ');
}
