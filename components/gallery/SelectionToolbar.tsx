import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { useToast } from '@/components/ui/useToast';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import { type ExhibitSelection, useReadExhibitIds } from '@/hooks/gallery/useExhibitSelection';

interface SelectionToolbarProps {
  selection: ExhibitSelection;
  filter: ExhibitFilter;
}

export function SelectionToolbar({ selection, filter }: SelectionToolbarProps): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const { showToast } = useToast();
  const readExhibitIds = useReadExhibitIds();
  useAndroidBackButton(selection.clearSelection);

  function selectAllExhibits(): void {
    readExhibitIds.mutate(filter, {
      onSuccess: selection.selectExhibits,
      onError: () => showToast({ message: t('common:errors.loadTitle') }),
    });
  }

  return (
    <View className="flex-row items-center gap-1 pl-3 pr-5">
      <IconButton icon={X} label={t('selection.cancel')} onPress={selection.clearSelection} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('selection.count', { count: selection.selectedIds.size })}
        </Text>
        <LinkButton label={t('selection.selectAll')} onPress={selectAllExhibits} />
      </View>
    </View>
  );
}
