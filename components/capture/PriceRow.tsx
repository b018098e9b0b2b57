import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsLargeText } from '@/components/ui/useIsLargeText';

import { useExhibitForm } from './ExhibitFormContext';
import { FormField } from './FormField';

export function PriceRow({ displayCurrency }: { displayCurrency: string }): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { draft, setField } = useExhibitForm();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const [initialText] = useState(draft.priceText);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currencyCode = draft.priceCurrency ?? displayCurrency;

  return (
    <FormField field="priceText" inputRef={inputRef}>
      <View className="min-h-[50px] flex-row flex-wrap items-center gap-x-3">
        <View className={`flex-row items-center gap-3 ${isLargeText ? 'w-full pt-2' : ''}`}>
          <Icon icon={Tag} size={19} tone="emphasis" />
          <Text>{t('common:fields.price')}</Text>
        </View>
        <View className="min-w-20 flex-1">
          <TextField
            ref={inputRef}
            variant="inline"
            label={t('common:fields.price')}
            placeholder={t('price.placeholder')}
            inputMode="decimal"
            enterKeyHint="done"
            defaultValue={initialText}
            onChangeText={(text) => setField('priceText', text)}
          />
        </View>
        <PressableScale
          aria-label={t('price.currency', { currencyCode })}
          className="min-h-11 min-w-11 justify-center"
          onPress={() => setIsSheetOpen(true)}
        >
          <View className="min-h-7 justify-center rounded-full bg-surfaceMuted px-2.5">
            <Text variant="caption">{currencyCode}</Text>
          </View>
        </PressableScale>
      </View>
      <CurrencySheet
        isOpen={isSheetOpen}
        currencyCode={currencyCode}
        onSelect={(selectedCode) => setField('priceCurrency', selectedCode)}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormField>
  );
}
