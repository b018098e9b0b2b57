import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getLifecycleTimeline } from '@/domain/exhibits/lifecycleTimeline';
import type { ExhibitMatch } from '@/domain/search/searchResult';
import { useLocale } from '@/hooks/useLocale';

function Fact({ icon, label }: { icon?: LucideIcon; label: ReactNode }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {icon && <Icon icon={icon} size={13} tone="emphasis" />}
      <Text variant="caption" tone="textSecondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function MatchFacts({ exhibit, answer }: ExhibitMatch): ReactNode {
  const { t } = useTranslation(['detail', 'common']);
  const { formatPrice } = useLocale();
  const { reasonCode, priceMinor, priceCurrency } = exhibit;
  const period = getLifecycleTimeline(exhibit)?.periods[0];
  const usage = period && (
    <Trans
      t={t}
      i18nKey={`lifecycle.${period.type}`}
      count={period.dayCount}
      components={{ strong: <Text /> }}
    />
  );
  const hasPrice = priceMinor !== null && priceCurrency !== null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
      <Badge label={t(`common:reasons.${reasonCode}`)} />
      {usage && <Fact label={usage} />}
      {hasPrice && (
        <Fact
          icon={Tag}
          label={priceMinor === 0 ? t('free') : formatPrice(priceMinor, priceCurrency)}
        />
      )}
      {answer !== null && <Fact icon={Hourglass} label={t(`common:answers.${answer}`)} />}
    </View>
  );
}
