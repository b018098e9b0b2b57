import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CURRENCY_CODES } from '@/domain/prices/currencies';
import { formatCurrencyDescription } from '@/domain/prices/currencyLabels';
import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { getTextStyle } from './getTextStyle';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';
import { useTheme } from './useTheme';

interface CurrencyFormProps {
  currencyCode: string;
  onSelect: (currencyCode: string) => void;
}

function CurrencyForm({ currencyCode, onSelect }: CurrencyFormProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language, localeTag } = useLocale();
  const [selectedCode, setSelectedCode] = useState(currencyCode);
  const { fontFamily, fontSize } = getTextStyle(language, 'input');
  const textStyle = { fontFamily, fontSize, color: colors.textPrimary };
  const items = useMemo(
    () =>
      CURRENCY_CODES.map((code) => (
        <Picker.Item key={code} value={code} label={formatCurrencyDescription(code, localeTag)} />
      )),
    [localeTag],
  );

  return (
    <View className="gap-5">
      <View className="overflow-hidden rounded-input border border-borderStrong bg-surface px-3">
        <Picker
          // The native pickers do not read `aria-label`.
          accessibilityLabel={t('fields.currency')}
          prompt={t('fields.currency')}
          selectedValue={selectedCode}
          onValueChange={(code) => setSelectedCode(code)}
          dropdownIconColor={colors.textSecondary}
          itemStyle={textStyle}
          style={{ ...textStyle, minHeight: 50, backgroundColor: colors.surface }}
        >
          {items}
        </Picker>
      </View>
      <Button label={t('actions.done')} onPress={() => onSelect(selectedCode)} />
    </View>
  );
}

type CurrencySheetProps = CurrencyFormProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'>;

export function CurrencySheet({
  currencyCode,
  onSelect,
  title,
  ...sheetProps
}: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();

  function selectCurrency(selectedCode: string): void {
    onSelect(selectedCode);
    sheetProps.onClose();
  }

  return (
    <Sheet title={title ?? t('fields.currency')} isContentDraggable={false} {...sheetProps}>
      <CurrencyForm currencyCode={currencyCode} onSelect={selectCurrency} />
    </Sheet>
  );
}
