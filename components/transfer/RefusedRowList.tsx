import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getColumnLabels } from '@/domain/csv/columnMapping';
import { truncateCell } from '@/domain/csv/csvTable';
import type { RefusedRow } from '@/domain/csv/rowProblem';
import { useLocale } from '@/hooks/useLocale';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export function RefusedRowList({ rows }: { rows: readonly RefusedRow[] }): ReactNode {
  const { t } = useTranslation('transfer');
  const fieldLabels = getColumnLabels(useLocale().language);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View className="gap-2">
      <SectionLabel>{t('refused.heading', { count: rows.length })}</SectionLabel>
      <ListGroup>
        {rows
          .slice(0, visibleCount)
          .map(({ rowNumber, name, errorCode, field, value = '', maxLength }) => (
            <ListRow
              key={rowNumber}
              label={t('refused.row', { rowNumber })}
              value={truncateCell(name)}
              hint={t(`refused.causes.${errorCode}`, {
                field: field && fieldLabels[field],
                value: truncateCell(value),
                maxLength,
              })}
            />
          ))}
        {rows.length > visibleCount && (
          <ListRow
            label={t('refused.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
      <Text variant="caption" face="italic" tone="textSecondary" className="text-center">
        {t('refused.hint')}
      </Text>
    </View>
  );
}
