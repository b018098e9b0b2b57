import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';
import { findMostCommonReason } from '@/domain/patterns/aggregates';
import type { Patterns } from '@/domain/patterns/patterns';

export function PatternsHeadline({ patterns }: { patterns: Patterns }): ReactNode {
  const { t } = useTranslation('patterns');
  return (
    <View className="gap-2 pb-2 pt-3">
      <Text variant="label" tone="emphasis" className="text-center">
        {t('coverage', { count: patterns.exhibitCount })}
      </Text>
      <Text
        role="heading"
        variant="headline"
        className="w-full max-w-[350px] self-center text-center"
      >
        <Trans
          t={t}
          i18nKey={`headline.${findMostCommonReason(patterns.reasonCounts) ?? 'tie'}`}
          components={{ em: <Text face="italic" tone="emphasis" /> }}
        />
      </Text>
      <Ornament />
    </View>
  );
}
