import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { CsvColumn } from './useCsvColumns';

interface ColumnSheetProps {
  isOpen: boolean;
  title: string;
  columns: readonly CsvColumn[];
  selectedIndex: number | undefined;
  onSelect: (columnIndex: number | undefined) => void;
  onClose: () => void;
}

export function ColumnSheet({
  isOpen,
  title,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactNode {
  const { t } = useTranslation('transfer');

  function renderOption({ label, example }: CsvColumn, columnIndex?: number): ReactNode {
    const isSelected = columnIndex === selectedIndex;
    return (
      <PressableScale
        key={columnIndex}
        role="radio"
        aria-checked={isSelected}
        className="min-h-[50px] flex-row items-center gap-3 py-2"
        onPress={() => {
          onSelect(columnIndex);
          onClose();
        }}
      >
        <View className="flex-1">
          <Text face={isSelected ? 'semibold' : 'regular'}>{label}</Text>
          {example !== undefined && (
            <Text variant="caption" tone="textSecondary" numberOfLines={1}>
              {example}
            </Text>
          )}
        </View>
        {isSelected && <Icon icon={Check} tone="primary" />}
      </PressableScale>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={t('mapping.sheetHint')}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {renderOption({ label: t('mapping.noColumn'), example: undefined })}
          {columns.map(renderOption)}
        </ListGroup>
      </View>
    </Sheet>
  );
}
