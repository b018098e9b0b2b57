import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Feather from 'lucide-react-native/icons/feather';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewRow } from '@/components/reviews/ReviewRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { useLocale } from '@/hooks/useLocale';

interface ExhibitFactsProps {
  exhibit: Exhibit;
  isLetGoDateIncluded: boolean;
}

export function ExhibitFacts({ exhibit, isLetGoDateIncluded }: ExhibitFactsProps): ReactNode {
  const { t } = useTranslation(['common', 'detail']);
  const { formatDate, formatPrice } = useLocale();
  const { letGoAt, reasonCode, reasonText, priceMinor, priceCurrency, kind, disposalMethod } =
    exhibit;
  return (
    <ListGroup>
      {isLetGoDateIncluded && (
        <ListRow icon={CalendarCheck} label={t('fields.letGoAt')} value={formatDate(letGoAt)} />
      )}
      <ListRow icon={Feather} label={t('fields.reason')} value={t(`reasons.${reasonCode}`)} />
      {reasonText !== null && (
        <ListRow icon={NotebookPen} label={t('fields.note')} hint={reasonText} />
      )}
      {priceMinor !== null && priceCurrency !== null && (
        <ListRow
          icon={Tag}
          label={t('detail:paid')}
          value={priceMinor === 0 ? t('detail:free') : formatPrice(priceMinor, priceCurrency)}
        />
      )}
      {kind !== 'object' && (
        <ListRow icon={Shapes} label={t('fields.kind')} value={t(`kinds.${kind}`)} />
      )}
      {disposalMethod !== null && (
        <ListRow
          icon={HandHeart}
          label={t('fields.disposalMethod')}
          value={t(`disposalMethods.${disposalMethod}`)}
        />
      )}
      <ReviewRow exhibit={exhibit} />
    </ListGroup>
  );
}
