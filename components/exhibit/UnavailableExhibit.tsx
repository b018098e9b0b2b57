import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/lib/routes';

/** The screen for an exhibit whose `query` is loading, has failed, or found it deleted. */
export function UnavailableExhibit({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('detail');
  const navigation = useNavigation<RootScreenProps<'ExhibitDetail'>['navigation']>();
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <QueryView query={query}>
        {() => (
          <ScreenBody>
            <EmptyState
              illustration={<BellJarIllustration icon={Feather} />}
              title={t('missing.title')}
              hint={t('missing.hint')}
            >
              <Button label={t('missing.action')} onPress={navigation.popToTop} />
            </EmptyState>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
