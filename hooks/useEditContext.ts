import { getLocalTime } from '@/domain/dates/localTime';
import type { EditContext } from '@/domain/edits/editContext';

import { useLocale } from './useLocale';
import { useServices } from './useServices';

/** Returns a function, so that the time is that of the edit and not that of the render. */
export function useEditContext(): () => EditContext {
  const { clock } = useServices();
  const { titlePhrases } = useLocale();
  return () => {
    const nowMs = clock.getNowMs();
    return { nowMs, today: getLocalTime(nowMs, clock.getTimeZone()).date, titlePhrases };
  };
}
