import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import { hasFacets } from '@/domain/gallery/gallery';
import type { GalleryView } from '@/hooks/gallery/useGalleryView';

import { EmptyGrid } from './EmptyGrid';

interface EmptyResultProps {
  filter: ExhibitFilter;
  /** The latest year that has exhibits. */
  latestYear: number;
  onUpdateView: GalleryView['updateView'];
}

export function EmptyResult({ filter, latestYear, onUpdateView }: EmptyResultProps): ReactNode {
  const { t } = useTranslation(['gallery', 'patterns']);
  const navigation = useNavigation();
  const isFiltered = hasFacets(filter);

  if (filter.year !== undefined && !isFiltered) {
    return (
      <EmptyGrid
        icon={CalendarDays}
        title={t('emptyYear.title', { year: String(filter.year) })}
        hint={t('emptyYear.hint')}
      >
        <Button
          label={t('emptyYear.showYear', { year: String(latestYear) })}
          variant="outline"
          onPress={() => onUpdateView({ year: latestYear })}
        />
        <Button
          label={t('patterns:yearPreview.title', { year: String(latestYear) })}
          variant="plain"
          onPress={() => navigation.navigate('YearInReview', { year: latestYear })}
        />
      </EmptyGrid>
    );
  }

  return (
    <EmptyGrid
      icon={Search}
      title={t('noMatch.title')}
      hint={t(filter.searchText ? 'noMatch.searchHint' : 'noMatch.filterHint')}
    >
      {isFiltered && (
        <Button
          label={t('noMatch.clearFilters')}
          variant="outline"
          onPress={() => onUpdateView({ facets: {} })}
        />
      )}
      {filter.year !== undefined && (
        <Button
          label={t('noMatch.showAllYears')}
          variant="plain"
          onPress={() => onUpdateView({ year: null })}
        />
      )}
    </EmptyGrid>
  );
}
