import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { NumberAndDate } from '@/components/exhibit/NumberAndDate';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { RADII } from '@/constants/theme';
import type { ExhibitMatch } from '@/domain/search/searchResult';
import { useLocale } from '@/hooks/useLocale';

import { MatchFacts } from './MatchFacts';

const THUMBNAIL_SIZE = { width: 72, height: 78 };

export const MatchCard = memo(function MatchCard({ exhibit, answer }: ExhibitMatch): ReactNode {
  const navigation = useNavigation();
  const { formatMonthAndYear } = useLocale();
  const isLargeText = useIsLargeText();

  return (
    <PressableScale onPress={() => navigation.navigate('ExhibitDetail', { exhibitId: exhibit.id })}>
      <Card
        className={`gap-3.5 ${isLargeText ? 'flex-col p-4' : 'flex-row items-center p-2.5 pr-3.5'}`}
      >
        <ExhibitImage exhibit={exhibit} {...THUMBNAIL_SIZE} borderRadius={RADII.thumbnail} />
        <View className={`gap-1 ${isLargeText ? 'w-full' : 'flex-1'}`}>
          <NumberAndDate number={exhibit.number} dateText={formatMonthAndYear(exhibit.letGoAt)} />
          <ExhibitLabel exhibit={exhibit} numberOfLines={3} />
          <MatchFacts exhibit={exhibit} answer={answer} />
        </View>
      </Card>
    </PressableScale>
  );
});
