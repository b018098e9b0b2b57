import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { DURATIONS_MS } from '@/constants/theme';
import type { GalleryExhibit } from '@/domain/gallery/gallery';
import type { ExhibitSelection } from '@/hooks/gallery/useExhibitSelection';

import { ExhibitCard } from './ExhibitCard';
import { GRID_ROW_STYLE } from './useGridLayout';

interface ExhibitRowProps {
  exhibits: readonly GalleryExhibit[];
  selection: ExhibitSelection;
  enteringExhibitId?: string;
}

export function ExhibitRow({ exhibits, selection, enteringExhibitId }: ExhibitRowProps): ReactNode {
  const navigation = useNavigation();
  const openExhibit = useCallback(
    (exhibitId: string) => navigation.navigate('ExhibitDetail', { exhibitId }),
    [navigation],
  );

  return (
    <View style={GRID_ROW_STYLE}>
      {exhibits.map((exhibit, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its cards.
        <FadeIn
          key={columnIndex}
          isEnabled={exhibit.id === enteringExhibitId}
          offsetY={12}
          durationMs={DURATIONS_MS.entrance}
        >
          <ExhibitCard
            exhibit={exhibit}
            isSelecting={selection.isSelecting}
            isSelected={selection.selectedIds.has(exhibit.id)}
            onOpen={openExhibit}
            onToggle={selection.toggleExhibit}
          />
        </FadeIn>
      ))}
    </View>
  );
}
