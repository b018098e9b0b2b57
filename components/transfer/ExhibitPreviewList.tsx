import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import type { ArchivedExhibit } from '@/domain/archive/manifest';
import { useLocale } from '@/hooks/useLocale';

const PREVIEW_COUNT = 5;
const IMAGE_SIZE = 48;

function ExhibitPreview({ exhibit }: { exhibit: ArchivedExhibit }): ReactNode {
  const { formatDate, formatPrice } = useLocale();
  const { number, category, letGoAt, priceMinor, priceCurrency } = exhibit;
  const details = [formatDate(letGoAt)];
  if (priceMinor !== null && priceCurrency !== null)
    details.push(formatPrice(priceMinor, priceCurrency));
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <ExhibitImage
        exhibit={{ number, category }}
        width={IMAGE_SIZE}
        height={IMAGE_SIZE}
        borderRadius={RADII.thumbnail}
      />
      <View className="flex-1 gap-0.5">
        <ExhibitLabel exhibit={exhibit} numberOfLines={2} />
        <Text variant="footnote" tone="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function ExhibitPreviewList({
  exhibits,
}: {
  exhibits: readonly ArchivedExhibit[];
}): ReactNode {
  const { t } = useTranslation('transfer');
  const photoCount = exhibits.filter(({ photoPath }) => photoPath).length;
  return (
    <View className="gap-2">
      <SectionLabel>{t('preview.heading', { count: exhibits.length })}</SectionLabel>
      <ListGroup>
        {exhibits.slice(0, PREVIEW_COUNT).map((exhibit) => (
          <ExhibitPreview key={exhibit.id} exhibit={exhibit} />
        ))}
        {exhibits.length > PREVIEW_COUNT && (
          <Text variant="caption" face="italic" tone="textSecondary" className="py-3 text-center">
            {t('preview.moreCount', { count: exhibits.length - PREVIEW_COUNT })}
          </Text>
        )}
      </ListGroup>
      {photoCount > 0 && (
        <Text variant="caption" face="italic" tone="textSecondary" className="text-center">
          {t('preview.photoCount', { count: photoCount })}
        </Text>
      )}
    </View>
  );
}
