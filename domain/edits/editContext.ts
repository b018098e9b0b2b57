import type { CalendarDate } from '@/domain/dates/calendarDate';
import type { TitlePhrases } from '@/domain/exhibits/title';

/** When, and in which language, the user changes the museum. */
export interface EditContext {
  nowMs: number;
  today: CalendarDate;
  titlePhrases: TitlePhrases;
}
