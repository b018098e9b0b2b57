import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import type { Exhibit } from '@/domain/exhibits/exhibit';

import { ExhibitLabel } from './ExhibitLabel';
import { ExhibitNumber } from './ExhibitNumber';

interface ExhibitCaptionProps {
  exhibit: Exhibit;
  numberOfLines?: number;
}

/** The number and title below a photo on a dark screen. */
export function ExhibitCaption({ exhibit, numberOfLines }: ExhibitCaptionProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="gap-1">
      <ExhibitNumber number={exhibit.number} tone="onPedestalSecondary" className="text-center" />
      <ExhibitLabel
        exhibit={exhibit}
        layout={isNarrow ? 'stacked' : 'inline'}
        variant="subtitle"
        tone="onPedestal"
        numberOfLines={numberOfLines}
        className="text-center"
      />
    </View>
  );
}
