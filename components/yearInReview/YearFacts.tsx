import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';
import { useLocale } from '@/hooks/useLocale';

const RULE_CLASSES = 'bg-onPedestalSecondary opacity-30';
// A longer amount would break inside its third of the row, so it gets a row of its own.
const MAX_COLUMN_AMOUNT_LENGTH = 11;

interface Fact {
  label: string;
  value: string;
}

function FactRow({
  facts,
  allowFontScaling,
}: {
  facts: Fact[];
  allowFontScaling: boolean;
}): ReactNode {
  return (
    <View className="flex-row">
      {facts.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className={`w-px ${RULE_CLASSES}`} />}
          <View accessible className="flex-1 gap-0.5 px-1">
            <Text
              variant="tab"
              tone="onPedestalSecondary"
              allowFontScaling={allowFontScaling}
              className="text-center"
            >
              {label}
            </Text>
            <Text
              variant="cardTitle"
              tone="onPedestal"
              allowFontScaling={allowFontScaling}
              className="text-center"
            >
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

interface YearFactsProps {
  summary: YearInReview;
  isAmountIncluded: boolean;
  allowFontScaling?: boolean;
}

export function YearFacts({
  summary,
  isAmountIncluded,
  allowFontScaling = true,
}: YearFactsProps): ReactNode {
  const { t } = useTranslation(['yearInReview', 'common', 'patterns']);
  const { formatTotal } = useLocale();
  const isLargeText = useIsLargeText() && allowFontScaling;
  const { totalMinor, currencyCode, pricedCount, otherCurrencyCount } = summary.totalPaid;

  const topFacts = [
    { label: t('topReason'), value: t(`common:reasons.${summary.topReasonCode}`) },
    { label: t('topCategory'), value: t(`common:categories.${summary.topCategory}`) },
  ];
  const amountFact = {
    label: t('patterns:paid.title'),
    value: formatTotal(totalMinor, currencyCode),
  };

  function groupFacts(): Fact[][] {
    if (!isAmountIncluded || pricedCount === 0) return [topFacts];
    if (amountFact.value.length > MAX_COLUMN_AMOUNT_LENGTH) return [topFacts, [amountFact]];
    return [[...topFacts, amountFact]];
  }
  const rows = isLargeText
    ? groupFacts()
        .flat()
        .map((fact) => [fact])
    : groupFacts();

  return (
    <View className="gap-3">
      <View className={`h-px ${RULE_CLASSES}`} />
      {rows.map((facts, index) => (
        <FactRow key={index} facts={facts} allowFontScaling={allowFontScaling} />
      ))}
      {isAmountIncluded && otherCurrencyCount > 0 && (
        <Text
          variant="footnote"
          face="italic"
          tone="onPedestalSecondary"
          allowFontScaling={allowFontScaling}
          className="-my-1 text-center"
        >
          {t('patterns:paid.otherCurrencies', { count: otherCurrencyCount })}
        </Text>
      )}
      <View className={`h-px ${RULE_CLASSES}`} />
    </View>
  );
}
