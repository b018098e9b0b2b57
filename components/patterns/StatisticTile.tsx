import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

import type { ValueVariant } from './tileLayout';

interface StatisticTileProps {
  label: string;
  /** Null when there is not enough data. */
  value: ReactNode;
  valueVariant: ValueVariant;
  notes: readonly string[];
  isPaired: boolean;
}

export function StatisticTile({
  label,
  value,
  valueVariant,
  notes,
  isPaired,
}: StatisticTileProps): ReactNode {
  return (
    <Card className={`gap-1 px-5 py-4 ${isPaired ? 'flex-1' : 'w-full'}`}>
      <SectionLabel>{label}</SectionLabel>
      {value !== null && <Text variant={valueVariant}>{value}</Text>}
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="textSecondary">
          {note}
        </Text>
      ))}
    </Card>
  );
}
