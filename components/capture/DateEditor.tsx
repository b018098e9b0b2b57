import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { listDateShortcuts } from '@/domain/capture/dateShortcuts';
import { type CalendarDate, MIN_CALENDAR_DATE } from '@/domain/dates/calendarDate';
import type { Lifecycle } from '@/domain/exhibits/lifecycle';
import type { DateField } from '@/domain/exhibits/validation';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface DateEditorProps {
  field: DateField;
  lifecycle: Lifecycle;
  /** Null clears an optional date. */
  onSelect: (date: CalendarDate | null) => void;
}

export function DateEditor({ field, lifecycle, onSelect }: DateEditorProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { DateInput } = useServices().datePicker;
  const { formatDate } = useLocale();
  const today = useToday();

  const { lastUsedAt, letGoAt } = lifecycle;
  const [date, setDate] = useState(lifecycle[field] ?? lastUsedAt ?? letGoAt);
  const isClearable = field !== 'letGoAt' && lifecycle[field] !== null;

  return (
    <View className="gap-3">
      <ChipGroup role="group" label={t('dates.shortcuts')} isLabelVisible={false}>
        {listDateShortcuts(field, { today, letGoAt }).map((shortcut) => (
          <Chip
            key={shortcut.name}
            role="button"
            isStretched
            label={t(`dates.${shortcut.name}`)}
            onPress={() => onSelect(shortcut.date)}
          />
        ))}
      </ChipGroup>
      <DateInput
        value={date}
        valueText={formatDate(date)}
        minimumDate={MIN_CALENDAR_DATE}
        maximumDate={today}
        accessibilityLabel={t(`common:fields.${field}`)}
        onChange={setDate}
      />
      <Button label={t('common:actions.done')} onPress={() => onSelect(date)} />
      {isClearable && (
        <Button variant="plain" label={t('dates.clear')} onPress={() => onSelect(null)} />
      )}
    </View>
  );
}
