import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { NumberAndDate } from '@/components/exhibit/NumberAndDate';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { DURATIONS_MS, RADII } from '@/constants/theme';
import { generateDraftTitle } from '@/domain/capture/draftTitle';
import type { ExhibitImageSource } from '@/domain/exhibits/exhibitMedia';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';

import { useExhibitForm } from './ExhibitFormContext';

const THUMBNAIL_SIZE = { width: 48, height: 52 };

export function LabelPreview({ image }: { image: ExhibitImageSource }): ReactNode {
  const { t } = useTranslation('capture');
  const { titlePhrases, formatDate, formatPrice } = useLocale();
  const today = useToday();
  const { resolvedDraft, savedExhibit } = useExhibitForm();

  const { name, editedTitle, letGoAt, priceMinor, priceCurrency } = resolvedDraft;
  const title = editedTitle ?? generateDraftTitle(resolvedDraft, titlePhrases, savedExhibit);

  return (
    <Card className="p-1">
      <FadeIn durationMs={DURATIONS_MS.entrance}>
        <View className="flex-row items-center gap-3 rounded-input border border-border p-1.5 pr-3">
          <ExhibitImage exhibit={image} borderRadius={RADII.thumbnail} {...THUMBNAIL_SIZE} />
          <View className="flex-1 gap-0.5">
            <NumberAndDate
              number={image.number}
              dateText={
                letGoAt === today
                  ? t('preview.letGoToday')
                  : t('preview.letGoOn', { date: formatDate(letGoAt) })
              }
            />
            {title === null ? (
              <Text variant="cardTitle" face="italic" tone="textSecondary">
                {t('preview.placeholder')}
              </Text>
            ) : (
              <ExhibitLabel
                exhibit={{ title, name, isTitleEdited: editedTitle !== null }}
                numberOfLines={4}
              />
            )}
            {priceMinor !== null && priceCurrency !== null && (
              <Text variant="footnote" tone="textSecondary">
                {t('preview.price', { price: formatPrice(priceMinor, priceCurrency) })}
              </Text>
            )}
          </View>
        </View>
      </FadeIn>
    </Card>
  );
}
