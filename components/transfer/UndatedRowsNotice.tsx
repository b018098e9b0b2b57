import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { type CalendarDate, MIN_CALENDAR_DATE } from '@/domain/dates/calendarDate';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface UndatedRowsNoticeProps {
  rowCount: number;
  /** Null leaves the rows out. */
  date: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

export function UndatedRowsNotice({ rowCount, date, onChange }: UndatedRowsNoticeProps): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const { formatDate } = useLocale();
  const { DateInput } = useServices().datePicker;
  const today = useToday();
  const title = t('undated.title', { count: rowCount });
  return (
    <Notice icon={CalendarPlus} title={title} message={t('undated.hint')}>
      <ChipGroup label={title} isLabelVisible={false}>
        <Chip
          isStretched
          label={t('undated.leaveOut')}
          isSelected={date === null}
          onPress={() => onChange(null)}
        />
        <Chip
          isStretched
          label={t('undated.chooseDate')}
          isSelected={date !== null}
          onPress={() => onChange(date ?? today)}
        />
      </ChipGroup>
      {date !== null && (
        <DateInput
          value={date}
          valueText={formatDate(date)}
          minimumDate={MIN_CALENDAR_DATE}
          maximumDate={today}
          accessibilityLabel={t('common:fields.letGoAt')}
          onChange={onChange}
        />
      )}
    </Notice>
  );
}
