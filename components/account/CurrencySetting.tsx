import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { ListRow } from '@/components/ui/ListRow';
import { formatCurrencyLabel } from '@/domain/prices/currencyLabels';
import { useLocale } from '@/hooks/useLocale';
import { useUpdateSettings } from '@/hooks/useSettings';

export function CurrencySetting({ currencyCode }: { currencyCode: string }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { localeTag } = useLocale();
  const [isChoosing, setIsChoosing] = useState(false);
  const update = useUpdateSettings();
  return (
    <>
      <ListRow
        icon={Coins}
        label={t('currency.label')}
        value={formatCurrencyLabel(currencyCode, localeTag)}
        hint={update.isError ? t('common:errors.saveFailed') : undefined}
        onPress={() => setIsChoosing(true)}
      />
      <CurrencySheet
        isOpen={isChoosing}
        title={t('currency.label')}
        subtitle={t('currency.hint')}
        currencyCode={currencyCode}
        onSelect={(displayCurrency) => update.mutate({ displayCurrency })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
