import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';

interface AddDatesPromptProps {
  hasPrice: boolean;
  onPress: () => void;
}

export function AddDatesPrompt({ hasPrice, onPress }: AddDatesPromptProps): ReactNode {
  const { t } = useTranslation('detail');
  return (
    <View className="rounded-card border border-dashed border-borderStrong px-4 py-1.5">
      <ListRow
        icon={CalendarDays}
        label={t(hasPrice ? 'addDates' : 'addPriceAndDates')}
        hint={t('addDatesHint')}
        onPress={onPress}
      />
    </View>
  );
}
