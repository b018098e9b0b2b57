import Image from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { TransferCounts } from '@/domain/transfer/results';
import { useLocale } from '@/hooks/useLocale';

/** `children` are further rows. */
export function ContentsList({
  counts,
  children,
}: PropsWithChildren<{ counts: TransferCounts }>): ReactNode {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useLocale();
  return (
    <ListGroup>
      <ListRow
        icon={Landmark}
        label={t('counts.exhibits')}
        value={formatNumber(counts.exhibitCount)}
      />
      <ListRow icon={Image} label={t('counts.photos')} value={formatNumber(counts.photoCount)} />
      {children}
    </ListGroup>
  );
}
