import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';

import { DateRow } from './DateRow';
import { OptionalSection } from './OptionalSection';
import { PriceRow } from './PriceRow';

export function PriceAndDatesSection({ displayCurrency }: { displayCurrency: string }): ReactNode {
  const { t } = useTranslation('capture');
  return (
    <OptionalSection section="priceAndDates" icon={CalendarDays}>
      <ListGroup>
        <PriceRow displayCurrency={displayCurrency} />
        <DateRow field="boughtAt" icon={ShoppingBag} />
        <DateRow field="lastUsedAt" icon={Clock} />
        <DateRow field="letGoAt" icon={Feather} />
      </ListGroup>
      <Text variant="caption" face="italic" tone="textSecondary" className="text-center">
        {t('dates.hint')}
      </Text>
    </OptionalSection>
  );
}
