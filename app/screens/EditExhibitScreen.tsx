import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedExhibitState } from '@/components/capture/DeletedExhibitState';
import { EditExhibitForm } from '@/components/capture/EditExhibitForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExhibit } from '@/hooks/useExhibits';
import type { RootScreenProps } from '@/lib/routes';

export function EditExhibitScreen({
  navigation,
  route,
}: RootScreenProps<'EditExhibit'>): ReactNode {
  const { t } = useTranslation();
  const { exhibitId, section } = route.params;
  const exhibitQuery = useExhibit(exhibitId);

  return (
    <Screen>
      <ScreenHeader title={t('actions.edit')} onClose={navigation.goBack} />
      <QueryView query={exhibitQuery}>
        {(exhibit) =>
          exhibit ? (
            <EditExhibitForm
              key={exhibit.id}
              exhibit={exhibit}
              section={section}
              onSaved={navigation.goBack}
            />
          ) : (
            <DeletedExhibitState onLeave={navigation.popToTop} />
          )
        }
      </QueryView>
    </Screen>
  );
}
