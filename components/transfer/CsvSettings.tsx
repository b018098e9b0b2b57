import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import type { CsvOptions } from '@/domain/csv/csvOptions';
import type { CsvTable } from '@/domain/csv/csvTable';
import { formatCurrencyLabel } from '@/domain/prices/currencyLabels';
import { useLocale } from '@/hooks/useLocale';

export interface CsvOptionsProps {
  table: CsvTable;
  options: CsvOptions;
  onChange: (changes: Partial<CsvOptions>) => void;
}

export function CsvSettings({ table, options, onChange }: CsvOptionsProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { localeTag } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const headerLabel = t('mapping.hasHeader', { rowNumber: table.rows[0]?.rowNumber });
  return (
    <>
      <ListGroup>
        <ListRow
          label={headerLabel}
          trailing={
            <Switch
              label={headerLabel}
              value={options.hasHeader}
              onValueChange={(hasHeader) => onChange({ hasHeader })}
            />
          }
        />
        {options.mapping.price !== undefined && (
          <ListRow
            label={t('mapping.defaultCurrency')}
            hint={t('mapping.defaultCurrencyHint')}
            value={formatCurrencyLabel(options.defaultCurrency, localeTag)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      <CurrencySheet
        isOpen={isSheetOpen}
        title={t('mapping.defaultCurrency')}
        subtitle={t('mapping.defaultCurrencyHint')}
        currencyCode={options.defaultCurrency}
        onSelect={(defaultCurrency) => onChange({ defaultCurrency })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
