import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChip } from '@/components/exhibit/CategoryChip';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { ExhibitNumber } from '@/components/exhibit/ExhibitNumber';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getLifecycleTimeline } from '@/domain/exhibits/lifecycleTimeline';

import { ExhibitFacts } from './ExhibitFacts';
import { LifecycleCard } from './LifecycleCard';
import { MissingFieldPrompt } from './MissingFieldPrompt';

export function ExhibitDescription({ exhibit }: { exhibit: Exhibit }): ReactNode {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const timeline = getLifecycleTimeline(exhibit);
  return (
    <View className="gap-3 px-5 pb-3 pt-4">
      <View className="pb-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ExhibitNumber number={exhibit.number} />
          <CategoryChip category={exhibit.category} />
        </View>
        <ExhibitLabel role="heading" exhibit={exhibit} layout="stacked" variant="headline" />
      </View>
      {exhibit.name === '' && (
        <MissingFieldPrompt
          icon={PencilLine}
          label={t('addName')}
          hint={t('addNameHint')}
          onPress={() => navigation.navigate('EditExhibit', { exhibitId: exhibit.id })}
        />
      )}
      {timeline ? (
        <LifecycleCard timeline={timeline} />
      ) : (
        <MissingFieldPrompt
          icon={CalendarDays}
          label={t(exhibit.priceMinor === null ? 'addPriceAndDates' : 'addDates')}
          hint={t('addDatesHint')}
          onPress={() =>
            navigation.navigate('EditExhibit', { exhibitId: exhibit.id, section: 'priceAndDates' })
          }
        />
      )}
      <ExhibitFacts exhibit={exhibit} isLetGoDateIncluded={timeline === null} />
    </View>
  );
}
