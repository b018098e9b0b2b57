import { useTranslation } from 'react-i18next';

import type { Facets } from '@/domain/gallery/gallery';

interface FacetLabel {
  name: keyof Facets;
  label: string;
}

/** Returns the facets that are set. */
export function useFacetLabels({
  category,
  reasonCode,
  disposalMethod,
  needsName,
}: Facets): FacetLabel[] {
  const { t } = useTranslation(['common', 'gallery']);
  const labels: FacetLabel[] = [];
  if (category) labels.push({ name: 'category', label: t(`categories.${category}`) });
  if (reasonCode) labels.push({ name: 'reasonCode', label: t(`reasons.${reasonCode}`) });
  if (disposalMethod) {
    labels.push({ name: 'disposalMethod', label: t(`disposalMethods.${disposalMethod}`) });
  }
  if (needsName) labels.push({ name: 'needsName', label: t('gallery:filters.needsName') });
  return labels;
}
