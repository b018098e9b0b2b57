import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text, useColorScheme, type ViewStyle } from 'react-native';

import { COLORS, type Colors, RADII } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import type { CalendarDate } from '@/domain/dates/calendarDate';
import { reportError } from '@/lib/reportError';

import type { DateInputProps, DatePicker } from '../datePicker';

// Not classes: Tailwind does not scan this directory.
const FIELD_STYLE: ViewStyle = {
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  overflow: 'hidden',
  paddingHorizontal: 16,
  borderWidth: 1,
  borderRadius: RADII.input,
};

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
      style={[FIELD_STYLE, { borderColor: colors.borderStrong, backgroundColor: colors.surface }]}
      onPress={() => DateTimePickerAndroid.open({ ...toPickerProps(props), onError: reportError })}
    >
      <CalendarDays size={20} strokeWidth={1.6} color={colors.emphasis} />
      <Text
        style={{
          flex: 1,
          color: colors.textPrimary,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 19,
        }}
      >
        {props.valueText}
      </Text>
    </Pressable>
  );
}

export function createDeviceDatePicker(): DatePicker {
  return { DateInput: Platform.OS === 'ios' ? InlineDateInput : DialogDateInput };
}
