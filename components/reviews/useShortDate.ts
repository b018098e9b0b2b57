import { type CalendarDate, countDaysBetween } from '@/domain/dates/calendarDate';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';

const MAX_DAYS_WITHOUT_YEAR = 90;

/** Returns a formatter that omits the year of a date near today. */
export function useShortDate(): (date: CalendarDate) => string {
  const { formatDate, formatMonthAndDay } = useLocale();
  const today = useToday();
  return (date) =>
    Math.abs(countDaysBetween(date, today)) > MAX_DAYS_WITHOUT_YEAR
      ? formatDate(date)
      : formatMonthAndDay(date);
}
