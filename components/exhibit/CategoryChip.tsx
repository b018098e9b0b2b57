import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/artwork/categoryIcons';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import type { Category } from '@/domain/categories/category';

interface CategoryChipProps {
  category: Category;
  /** Makes the chip a button. */
  onPress?: () => void;
  hasChevron?: boolean;
  'aria-label'?: string;
}

export function CategoryChip({
  category,
  onPress,
  hasChevron = false,
  'aria-label': accessibleName,
}: CategoryChipProps): ReactNode {
  const { t } = useTranslation();
  const { tint, foreground } = useTheme().categoryColors[category];
  const chip = (
    <View
      className="min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1"
      style={{ backgroundColor: tint }}
    >
      <Icon icon={CATEGORY_ICONS[category]} size={16} color={foreground} />
      <Text variant="chip" className="shrink" style={{ color: foreground }}>
        {t(`categories.${category}`)}
      </Text>
      {hasChevron && <Icon icon={ChevronDown} size={14} color={foreground} />}
    </View>
  );
  if (!onPress) return chip;

  return (
    <PressableScale
      aria-label={accessibleName}
      className="max-w-full py-1.5"
      onPress={() => onPress()}
    >
      {chip}
    </PressableScale>
  );
}
