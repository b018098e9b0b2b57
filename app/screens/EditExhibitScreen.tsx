import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditExhibitForm } from '@/components/capture/EditExhibitForm';
import { UnavailableExhibit } from '@/components/exhibit/UnavailableExhibit';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEditedExhibit } from '@/hooks/capture/useEditSession';
import type { RootScreenProps } from '@/lib/routes';

export function EditExhibitScreen({
  navigation,
  route,
}: RootScreenProps<'EditExhibit'>): ReactNode {
  const { t } = useTranslation();
  const exhibitQuery = useEditedExhibit(route.params.exhibitId);
  const exhibit = exhibitQuery.data;

  if (!exhibit) return <UnavailableExhibit query={exhibitQuery} />;
  return (
    <Screen>
      <ScreenHeader title={t('actions.edit')} onClose={navigation.goBack} />
      <EditExhibitForm
        key={exhibit.id}
        exhibit={exhibit}
        section={route.params.section}
        onSaved={navigation.goBack}
      />
    </Screen>
  );
}
