import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableExhibit } from '@/components/exhibit/UnavailableExhibit';
import { RegionEditor } from '@/components/pedestal/RegionEditor';
import { DarkScreenHeader } from '@/components/ui/DarkScreenHeader';
import { Screen } from '@/components/ui/Screen';
import { useExhibitPedestal } from '@/hooks/pedestal/usePedestal';
import type { RootScreenProps } from '@/lib/routes';

export function AdjustPedestalScreen({
  navigation,
  route,
}: RootScreenProps<'AdjustPedestal'>): ReactNode {
  const { t } = useTranslation('pedestal');
  const query = useExhibitPedestal(route.params.exhibitId);
  if (!query.data) return <UnavailableExhibit query={query} />;

  return (
    <Screen variant="dark">
      <DarkScreenHeader title={t('adjust.title')} onClose={navigation.goBack} />
      <RegionEditor pedestal={query.data} onRequested={navigation.goBack} />
    </Screen>
  );
}
