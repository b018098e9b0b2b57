import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChip } from '@/components/exhibit/CategoryChip';
import { CategorySheet } from '@/components/exhibit/CategorySheet';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { resolveCategory } from '@/domain/exhibits/exhibitInput';

import { DraftTextField } from './DraftTextField';
import { useExhibitForm } from './ExhibitFormContext';

export function NameField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { resolvedDraft, getError, setField } = useExhibitForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();

  const { name, editedCategory } = resolvedDraft;
  const category = resolveCategory(resolvedDraft);
  const isSuggested = editedCategory === null && name !== '' && category !== 'other';

  return (
    <View className="flex-1 gap-0.5">
      <DraftTextField
        field="name"
        label={t('common:fields.name')}
        placeholder={isNarrow ? t('common:fields.name') : t('namePlaceholder')}
        autoFocus={autoFocus}
        autoComplete="off"
      />
      {getError('name') === undefined && (
        <View className="-mb-1.5 items-start">
          <CategoryChip
            category={category}
            hasChevron
            aria-label={t('category.label', { category: t(`common:categories.${category}`) })}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      <CategorySheet
        isOpen={isSheetOpen}
        selectedCategory={category}
        subtitle={isSuggested ? t('category.suggestedFrom', { name }) : undefined}
        onSelect={(selectedCategory) => setField('editedCategory', selectedCategory)}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
