import { addDays, addYears, type CalendarDate } from '@/domain/dates/calendarDate';
import type { Lifecycle } from '@/domain/exhibits/lifecycle';
import type { DateField } from '@/domain/exhibits/validation';

interface DateShortcut {
  name: 'today' | 'yesterday' | 'oneYearAgo' | 'fiveYearsAgo' | 'untilTheEnd';
  date: CalendarDate;
}

/** Omits the shortcuts that would put a purchase or a last use after `letGoAt`. */
export function listDateShortcuts(
  field: DateField,
  { today, letGoAt }: { today: CalendarDate; letGoAt: CalendarDate },
): DateShortcut[] {
  const oneYearAgo: DateShortcut = { name: 'oneYearAgo', date: addYears(today, -1) };
  const fiveYearsAgo: DateShortcut = { name: 'fiveYearsAgo', date: addYears(today, -5) };
  const earlierShortcuts = [oneYearAgo, fiveYearsAgo].filter(({ date }) => date <= letGoAt);

  switch (field) {
    case 'boughtAt':
      return earlierShortcuts;
    case 'lastUsedAt':
      return [{ name: 'untilTheEnd', date: letGoAt }, ...earlierShortcuts];
    case 'letGoAt':
      return [
        { name: 'today', date: today },
        { name: 'yesterday', date: addDays(today, -1) },
        oneYearAgo,
      ];
  }
}

/** "Used until the end" is chosen above the let-go date, and still holds when that moves earlier. */
export function shouldLastUseFollow(
  { lastUsedAt, letGoAt }: Pick<Lifecycle, 'lastUsedAt' | 'letGoAt'>,
  nextLetGoAt: CalendarDate,
): boolean {
  return lastUsedAt === letGoAt && nextLetGoAt < letGoAt;
}
