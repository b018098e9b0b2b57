import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

const TILE_GAP = 10;

interface PictureOption<Value> {
  value: Value;
  label: string;
  renderPicture: (width: number) => ReactNode;
}

interface PictureGridProps<Value> {
  label: string;
  options: readonly PictureOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A radio group of labelled pictures, as wide as the content of a sheet. */
export function PictureGrid<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: PictureGridProps<Value>): ReactNode {
  const { haptics } = useServices();
  const columnCount = useIsLargeText() ? 2 : 3;
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const tileWidth = Math.floor((gridWidth + TILE_GAP) / columnCount) - TILE_GAP;

  function selectValue(value: Value): void {
    haptics.playFeedback('selection');
    onSelect(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap"
      style={{ gap: TILE_GAP }}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="overflow-hidden rounded-card bg-surface"
            style={{ width: tileWidth }}
            onPress={() => selectValue(option.value)}
          >
            {option.renderPicture(tileWidth)}
            <View className="min-h-[34px] grow justify-center px-1.5 py-1">
              <Text
                variant="chip"
                face={isSelected ? 'semibold' : 'regular'}
                numberOfLines={2}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
            <View
              className={`absolute inset-0 rounded-card ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
            />
            {isSelected && (
              <View className="absolute right-2 top-2 rounded-full bg-primary p-[3px]">
                <Icon icon={Check} size={14} tone="onPrimary" />
              </View>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}
