import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { renderCatalogueHtml } from '@/components/catalogue/renderCatalogueHtml';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FONT_SOURCES } from '@/components/ui/fontSources';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useShareCatalogue, useShareYearImage } from '@/hooks/yearInReview/useShareYear';

interface ShareActionsProps {
  year: number;
  isAmountIncluded: boolean;
  cardRef: RefObject<View | null>;
  isCardReady: boolean;
}

export function ShareActions({
  year,
  isAmountIncluded,
  cardRef,
  isCardReady,
}: ShareActionsProps): ReactNode {
  const { t } = useTranslation(['common', 'yearInReview']);
  const locale = useLocale();
  const shareImage = useShareYearImage(cardRef);
  const shareCatalogue = useShareCatalogue(cardRef);

  function saveCatalogue(): void {
    shareCatalogue.mutate({
      year,
      fontSources: FONT_SOURCES,
      renderHtml: (content) => renderCatalogueHtml(content, { year, isAmountIncluded, locale, t }),
    });
  }

  return (
    <BottomBar variant="plain" className="gap-3">
      {shareImage.isError && <Notice variant="error" message={t('yearInReview:shareFailed')} />}
      {shareCatalogue.isError && (
        <Notice variant="error" message={t('yearInReview:catalogue.failed')} />
      )}
      <View>
        <Button
          label={t('yearInReview:catalogue.save')}
          icon={BookOpen}
          variant="plainLight"
          isBusy={shareCatalogue.isPending}
          isDisabled={!isCardReady || shareImage.isPending}
          onPress={saveCatalogue}
        />
        <Button
          label={t('yearInReview:share')}
          icon={Share}
          variant="light"
          isBusy={shareImage.isPending}
          isDisabled={!isCardReady || shareCatalogue.isPending}
          onPress={shareImage.mutate}
        />
      </View>
    </BottomBar>
  );
}
