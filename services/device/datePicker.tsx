import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text, useColorScheme } from 'react-native';

import { COLORS, type Colors } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import type { CalendarDate } from '@/domain/dates/calendarDate';
import { reportError } from '@/lib/reportError';

import type { DateInputProps, DatePicker } from '../datePicker';

interface PickerProps {
  mode: 'date';
  timeZoneName: 'UTC';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: DateTimePickerChangeEvent, instant: Date) => void;
}

// The picker works on instants. In UTC, an instant is the same day whatever the device's time zone.
function toPickerProps({ value, minimumDate, maximumDate, onChange }: DateInputProps): PickerProps {
  const toInstant = (date: CalendarDate): Date => new Date(`${date}T12:00:00Z`);
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: toInstant(value),
    minimumDate: toInstant(minimumDate),
    maximumDate: toInstant(maximumDate),
    onValueChange: (_event, instant) => onChange(instant.toISOString().slice(0, 10)),
  };
}

function useColors(): Colors {
  return COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

function InlineDateInput(props: DateInputProps): ReactNode {
  return (
    <DateTimePicker
      {...toPickerProps(props)}
      display="inline"
      accentColor={useColors().primary}
      accessibilityLabel={props.accessibilityLabel}
      style={{ alignSelf: 'center' }}
    />
  );
}

function DialogDateInput(props: DateInputProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      aria-valuetext={props.valueText}
      android_ripple={{ color: colors.border }}
      className="min-h-14 flex-row items-center gap-3 overflow-hidden rounded-input border border-borderStrong bg-surface px-4"
      onPress={() => DateTimePickerAndroid.open({ ...toPickerProps(props), onError: reportError })}
    >
      <CalendarDays size={20} strokeWidth={1.6} color={colors.emphasis} />
      <Text
        className="flex-1"
        style={{ color: colors.textPrimary, fontFamily: FONT_FAMILIES.regular, fontSize: 19 }}
      >
        {props.valueText}
      </Text>
    </Pressable>
  );
}

export function createDeviceDatePicker(): DatePicker {
  return { DateInput: Platform.OS === 'ios' ? InlineDateInput : DialogDateInput };
}
