import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryArtwork } from '@/components/artwork/CategoryArtwork';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORIES, type Category } from '@/domain/categories/category';

import { PictureGrid } from './PictureGrid';

const ARTWORK_HEIGHT = 70;

interface CategorySheetProps {
  isOpen: boolean;
  selectedCategory: Category | null;
  subtitle?: string;
  /** Followed by `onClose`. */
  onSelect: (category: Category) => void;
  onClose: () => void;
  onClosed?: () => void;
}

export function CategorySheet({
  selectedCategory,
  onSelect,
  ...sheetProps
}: CategorySheetProps): ReactNode {
  const { t } = useTranslation();

  function selectCategory(category: Category): void {
    onSelect(category);
    sheetProps.onClose();
  }

  return (
    <Sheet title={t('fields.category')} {...sheetProps}>
      <PictureGrid
        label={t('fields.category')}
        options={CATEGORIES.map((category) => ({
          value: category,
          label: t(`categories.${category}`),
          renderPicture: (width) => (
            <CategoryArtwork category={category} width={width} height={ARTWORK_HEIGHT} />
          ),
        }))}
        selectedValue={selectedCategory}
        onSelect={selectCategory}
      />
    </Sheet>
  );
}
