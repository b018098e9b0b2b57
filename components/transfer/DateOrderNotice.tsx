import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import type { DateSample } from '@/domain/csv/dateOrder';
import type { DateOrder } from '@/domain/csv/parseDate';
import { useLocale } from '@/hooks/useLocale';

interface DateOrderNoticeProps {
  sample: DateSample;
  columnLabel: string | undefined;
  selectedOrder: DateOrder | undefined;
  onSelect: (order: DateOrder) => void;
}

export function DateOrderNotice({
  sample,
  columnLabel,
  selectedOrder,
  onSelect,
}: DateOrderNoticeProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { formatDate } = useLocale();
  const title = t('dateOrder.title', { text: sample.text });
  return (
    <Notice
      icon={CalendarSearch}
      title={title}
      message={t('dateOrder.hint', { column: columnLabel })}
    >
      <ChipGroup label={title} isLabelVisible={false}>
        {sample.readings.map(({ order, date }) => (
          <Chip
            key={order}
            isStretched
            label={formatDate(date)}
            isSelected={order === selectedOrder}
            onPress={() => onSelect(order)}
          />
        ))}
      </ChipGroup>
    </Notice>
  );
}
