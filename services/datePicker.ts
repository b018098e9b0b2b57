import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/dates/calendarDate';

export interface DateInputProps {
  value: CalendarDate;
  /** `value` as the user reads it, for platforms whose calendar opens from a button. */
  valueText: string;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  accessibilityLabel: string;
  onChange: (date: CalendarDate) => void;
}

export interface DatePicker {
  /** The platform's control for choosing a day. */
  DateInput: ComponentType<DateInputProps>;
}
