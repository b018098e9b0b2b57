import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Facets } from '@/domain/gallery/gallery';
import type { Patterns } from '@/domain/patterns/patterns';

import { BarelyUsedCard } from './BarelyUsedCard';
import { DisposalCard } from './DisposalCard';
import { GoodCallsCard } from './GoodCallsCard';
import { LifespanCard } from './LifespanCard';
import { PatternsHeadline } from './PatternsHeadline';
import { ReasonsCard } from './ReasonsCard';
import { StatisticTiles } from './StatisticTiles';
import { YearPreviewCard } from './YearPreviewCard';

export function PatternCards({ patterns }: { patterns: Patterns }): ReactNode {
  const navigation = useNavigation();
  const { year, disposalCounts, yearPreview } = patterns;

  function openExhibits(facets: Facets): void {
    navigation.navigate('ExhibitList', { filter: { ...facets, year } });
  }

  return (
    <>
      <PatternsHeadline patterns={patterns} />
      <ReasonsCard reasonCounts={patterns.reasonCounts} onOpen={openExhibits} />
      <BarelyUsedCard barelyUsed={patterns.barelyUsed} />
      <StatisticTiles totalPaid={patterns.totalPaid} timeTogether={patterns.timeTogether} />
      <LifespanCard lifespans={patterns.lifespans} onOpen={openExhibits} />
      {disposalCounts.length > 0 && (
        <DisposalCard disposalCounts={disposalCounts} onOpen={openExhibits} />
      )}
      <GoodCallsCard goodCalls={patterns.goodCalls} />
      {yearPreview && <YearPreviewCard {...yearPreview} />}
    </>
  );
}
