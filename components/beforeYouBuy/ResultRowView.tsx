import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ResultRow } from '@/domain/search/resultRows';
import type { MatchTier } from '@/domain/search/searchResult';

import { MatchCard } from './MatchCard';

const HEADING_CLASSES = 'py-2.5';

interface ResultRowViewProps {
  row: ResultRow;
  onShowMore: (tier: MatchTier) => void;
}

export function ResultRowView({ row, onShowMore }: ResultRowViewProps): ReactNode {
  const { t } = useTranslation(['beforeYouBuy', 'common']);
  const navigation = useNavigation();

  switch (row.type) {
    case 'match':
      return (
        <View className="pb-2.5">
          <MatchCard {...row.match} />
        </View>
      );
    case 'tierHeading':
      return <SectionLabel className={HEADING_CLASSES}>{t(`sections.${row.tier}`)}</SectionLabel>;
    case 'categoryHeading':
      return (
        <SectionLabel className={HEADING_CLASSES}>
          {t(row.hasNameMatches ? 'sections.alsoFromCategory' : 'sections.fromCategory', {
            category: t(`common:categories.${row.category}`),
          })}
        </SectionLabel>
      );
    case 'showMore':
      return (
        <View className="-mt-1.5 items-center">
          <LinkButton
            label={t('showMore', { count: row.remainingCount })}
            icon={ChevronDown}
            onPress={() => onShowMore(row.tier)}
          />
        </View>
      );
    case 'categoryLink':
      return (
        <View className="-mt-1.5 items-center">
          <LinkButton
            label={t('showCategory', { category: t(`common:categories.${row.category}`) })}
            icon={ChevronRight}
            onPress={() =>
              navigation.navigate('ExhibitList', { filter: { category: row.category } })
            }
          />
        </View>
      );
  }
}
