import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORIES } from '@/domain/categories/category';
import { DISPOSAL_METHODS, REASON_CODES } from '@/domain/exhibits/exhibit';
import { type Facets, hasFacets } from '@/domain/gallery/gallery';

interface FacetChipsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

function FacetChips<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: FacetChipsProps<Value>): ReactNode {
  return (
    <ChipGroup label={label} role="group" isBalanced>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={getLabel(value)}
          isStretched
          isSelected={value === selectedValue}
          onPress={() => onChange(value === selectedValue ? undefined : value)}
        />
      ))}
    </ChipGroup>
  );
}

interface FilterSheetProps {
  isOpen: boolean;
  facets: Facets;
  exhibitCount: number;
  onChange: (facets: Facets) => void;
  onClose: () => void;
}

export function FilterSheet({
  isOpen,
  facets,
  exhibitCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['common', 'gallery']);
  return (
    <Sheet
      isOpen={isOpen}
      title={t('gallery:filters.title')}
      subtitle={t('exhibitCount', { count: exhibitCount })}
      onClose={onClose}
    >
      <View className="mb-4 gap-3">
        <FacetChips
          label={t('fields.category')}
          values={CATEGORIES}
          selectedValue={facets.category}
          getLabel={(category) => t(`categories.${category}`)}
          onChange={(category) => onChange({ ...facets, category })}
        />
        <FacetChips
          label={t('fields.reason')}
          values={REASON_CODES}
          selectedValue={facets.reasonCode}
          getLabel={(reasonCode) => t(`reasons.${reasonCode}`)}
          onChange={(reasonCode) => onChange({ ...facets, reasonCode })}
        />
        <FacetChips
          label={t('fields.disposalMethod')}
          values={DISPOSAL_METHODS}
          selectedValue={facets.disposalMethod}
          getLabel={(disposalMethod) => t(`disposalMethods.${disposalMethod}`)}
          onChange={(disposalMethod) => onChange({ ...facets, disposalMethod })}
        />
        <ChipGroup label={t('fields.name')} role="group">
          <Chip
            role="checkbox"
            icon={PencilLine}
            label={t('gallery:filters.needsName')}
            isSelected={facets.needsName}
            onPress={() => onChange({ ...facets, needsName: !facets.needsName })}
          />
        </ChipGroup>
      </View>
      <ButtonRow>
        <Button
          label={t('actions.clear')}
          variant="outline"
          isDisabled={!hasFacets(facets)}
          onPress={() => onChange({})}
        />
        <Button label={t('actions.done')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
