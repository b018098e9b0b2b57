import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetProps } from '@/components/ui/SheetPanel';

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'subtitle' | 'onClose'> {
  title: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | null>({
  values,
  getLabel,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ChipGroup label={sheetProps.title} isLabelVisible={false} role="group">
        {values.map((value) => (
          <Chip
            key={value}
            role="button"
            isStretched
            label={getLabel(value)}
            onPress={() => selectValue(value)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
