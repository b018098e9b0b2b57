import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';
import { MATCH_TIERS, type SearchResult } from '@/domain/search/searchResult';

import { describeMatches } from './describeMatches';

export function SearchSummary({ result }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation('beforeYouBuy');
  const tier = MATCH_TIERS.find((candidate) => result[candidate].matchCount > 0);
  const description = tier && describeMatches(t, result[tier]);

  return (
    <View className="gap-2 pb-1 pt-7">
      <Text role="heading" aria-live="polite" variant="headline" className="text-center">
        <Trans
          t={t}
          i18nKey={`summary.${tier ?? 'category'}`}
          count={tier && result[tier].matchCount}
          components={{ em: <Text face="italic" tone="emphasis" /> }}
        />
      </Text>
      <View>
        {description && (
          <Text tone="textSecondary" className="text-center">
            {description}
          </Text>
        )}
        <Text tone="textSecondary" className="text-center">
          {t(tier ? 'summary.closing' : 'summary.categoryClosing')}
        </Text>
      </View>
      <Ornament />
    </View>
  );
}
