import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { ExhibitNumber } from '@/components/exhibit/ExhibitNumber';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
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
        className={`gap-3.5 p-2.5 pr-3.5 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}
      >
        <ExhibitImage exhibit={exhibit} {...THUMBNAIL_SIZE} borderRadius={RADII.thumbnail} />
        <View className={`gap-1 ${isLargeText ? 'w-full' : 'flex-1'}`}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <ExhibitNumber number={exhibit.number} />
            <Text variant="footnote" tone="textSecondary">
              {formatMonthAndYear(exhibit.letGoAt)}
            </Text>
          </View>
          <ExhibitLabel exhibit={exhibit} numberOfLines={3} />
          <MatchFacts exhibit={exhibit} answer={answer} />
        </View>
      </Card>
    </PressableScale>
  );
});
