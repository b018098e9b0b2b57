import type { TFunction } from 'i18next';

import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getUsedDayCount } from '@/domain/exhibits/lifecycle';
import type { MatchGroup } from '@/domain/search/searchResult';

function describeExhibit(t: TFunction<'beforeYouBuy'>, exhibit: Exhibit): string {
  if (exhibit.reasonCode === 'never_used') {
    return t(exhibit.lastUsedAt === null ? 'story.neverUsed' : 'story.hardlyUsed');
  }
  const reason = t(`story.reasons.${exhibit.reasonCode}`);
  const usedDayCount = getUsedDayCount(exhibit);
  return usedDayCount
    ? t('story.withUsage', { reason, count: usedDayCount })
    : t('story.withoutUsage', { reason });
}

/** One sentence on why the matches left. Null when they have no most common reason. */
export function describeMatches(
  t: TFunction<'beforeYouBuy'>,
  { matches: [firstMatch], matchCount, mostCommonReason }: MatchGroup,
): string | null {
  if (firstMatch && matchCount === 1) return describeExhibit(t, firstMatch.exhibit);
  return mostCommonReason && t(`mostCommonReason.${mostCommonReason}`);
}
