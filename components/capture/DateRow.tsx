import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { CalendarDate } from '@/domain/dates/calendarDate';
import type { DateField } from '@/domain/exhibits/validation';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';

import { DateEditor } from './DateEditor';
import { useExhibitForm } from './ExhibitFormContext';
import { FormField } from './FormField';

export function DateRow({ field, icon }: { field: DateField; icon: LucideIcon }): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { formatDate } = useLocale();
  const today = useToday();
  const { resolvedDraft, setField } = useExhibitForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`common:fields.${field}`);

  function formatValue(date: CalendarDate | null): string {
    if (date === null) return t('dates.notSet');
    return date === today ? t('dates.today') : formatDate(date);
  }

  function selectDate(date: CalendarDate | null): void {
    setField(field, date);
    setIsSheetOpen(false);
  }

  return (
    <FormField field={field}>
      <ListRow
        icon={icon}
        label={label}
        value={formatValue(resolvedDraft[field])}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={label}
        subtitle={t('dates.hint')}
        isContentDraggable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <DateEditor field={field} lifecycle={resolvedDraft} onSelect={selectDate} />
      </Sheet>
    </FormField>
  );
}
