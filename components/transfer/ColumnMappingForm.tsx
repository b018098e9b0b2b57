import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import {
  assignColumn,
  CSV_FIELDS,
  type CsvField,
  getColumnLabels,
} from '@/domain/csv/columnMapping';
import { useLocale } from '@/hooks/useLocale';

import { ColumnSheet } from './ColumnSheet';
import { type CsvOptionsProps, CsvSettings } from './CsvSettings';
import { FIELD_ICONS } from './fieldIcons';
import { useCsvColumns } from './useCsvColumns';

interface ColumnMappingFormProps extends CsvOptionsProps, PropsWithChildren {
  onSubmit: () => void;
}

export function ColumnMappingForm({
  table,
  options,
  onChange,
  onSubmit,
  children,
}: ColumnMappingFormProps): ReactNode {
  const { t } = useTranslation('transfer');
  const fieldLabels = getColumnLabels(useLocale().language);
  const columns = useCsvColumns(table, options.hasHeader);
  // The field outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ field: CsvField; isOpen: boolean }>({
    field: 'name',
    isOpen: false,
  });
  const { mapping } = options;
  const isNameMissing = mapping.name === undefined;

  function renderFieldRow(field: CsvField): ReactNode {
    const column = columns.find((_column, index) => index === mapping[field]);
    return (
      <ListRow
        key={field}
        icon={FIELD_ICONS[field]}
        label={fieldLabels[field]}
        value={column?.label ?? t('mapping.noColumn')}
        hint={column?.example}
        onPress={() => setSheet({ field, isOpen: true })}
      />
    );
  }

  return (
    <ScreenBody
      footer={
        <BottomBar className="gap-2">
          {isNameMissing && <FieldError message={t('mapping.nameRequired')} />}
          <Button label={t('mapping.continue')} isDisabled={isNameMissing} onPress={onSubmit} />
        </BottomBar>
      }
    >
      {children}
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('mapping.heading')}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {t('mapping.hint')}
        </Text>
      </View>
      <ListGroup>{CSV_FIELDS.map(renderFieldRow)}</ListGroup>
      <CsvSettings table={table} options={options} onChange={onChange} />
      <ColumnSheet
        isOpen={sheet.isOpen}
        title={fieldLabels[sheet.field]}
        columns={columns}
        selectedIndex={mapping[sheet.field]}
        onSelect={(columnIndex) =>
          onChange({ mapping: assignColumn(mapping, sheet.field, columnIndex) })
        }
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </ScreenBody>
  );
}
