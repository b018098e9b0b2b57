import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { NumberAndDate } from '@/components/exhibit/NumberAndDate';
import { PressableScale } from '@/components/ui/PressableScale';
import { useTheme } from '@/components/ui/useTheme';
import type { GalleryExhibit } from '@/domain/gallery/gallery';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';

import { SelectionMark } from './SelectionMark';
import { useGridLayout } from './useGridLayout';

// Below this width, most names and most title suffixes take two lines each.
const MIN_THREE_LINE_CARD_WIDTH = 160;
// Below this width, a Japanese title suffix of nine characters needs smaller text to fit a line.
const MIN_REGULAR_CARD_WIDTH = 150;

interface ExhibitCardProps {
  exhibit: GalleryExhibit;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (exhibitId: string) => void;
  onToggle: (exhibitId: string) => void;
}

export const ExhibitCard = memo(function ExhibitCard({
  exhibit,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}: ExhibitCardProps): ReactNode {
  const { t } = useTranslation('gallery');
  const { shadows } = useTheme();
  const { haptics } = useServices();
  const { formatMonthAndDay } = useLocale();
  const { cardWidth, imageHeight } = useGridLayout();
  const isNarrow = cardWidth < MIN_REGULAR_CARD_WIDTH;

  function toggleSelection(): void {
    haptics.playFeedback('selection');
    onToggle(exhibit.id);
  }

  return (
    <PressableScale
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityActions={isSelecting ? [] : [{ name: 'select', label: t('selection.select') }]}
      className="grow rounded-card bg-surface"
      style={{ width: cardWidth, boxShadow: shadows.exhibitCard }}
      onAccessibilityAction={toggleSelection}
      onLongPress={toggleSelection}
      onPress={isSelecting ? toggleSelection : () => onOpen(exhibit.id)}
    >
      <View className="overflow-hidden rounded-t-card">
        <ExhibitImage exhibit={exhibit} width={cardWidth} height={imageHeight} />
      </View>
      <View className={`gap-1 pb-3 pt-2.5 ${isNarrow ? 'px-2' : 'px-3'}`}>
        <NumberAndDate number={exhibit.number} dateText={formatMonthAndDay(exhibit.letGoAt)} />
        <ExhibitLabel
          exhibit={exhibit}
          layout="stacked"
          variant={isNarrow ? 'caption' : 'cardTitle'}
          numberOfLines={cardWidth < MIN_THREE_LINE_CARD_WIDTH ? 4 : 3}
        />
      </View>
      {isSelecting && <SelectionMark isSelected={isSelected} />}
    </PressableScale>
  );
});
