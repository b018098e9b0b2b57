import { useScrollToTop } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AccountSection } from '@/components/account/AccountSection';
import { BackupSection } from '@/components/account/BackupSection';
import { CurrencySetting } from '@/components/account/CurrencySetting';
import { DeleteAllDataRow } from '@/components/account/DeleteAllDataRow';
import { RefusedRecords } from '@/components/account/RefusedRecords';
import { SyncCard } from '@/components/account/SyncCard';
import { NotificationSetting } from '@/components/reviews/NotificationSetting';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSettings } from '@/hooks/useSettings';
import type { TabScreenProps } from '@/lib/routes';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const settingsQuery = useSettings();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <ScreenHeader title={t('common:tabs.account')} />
      <QueryView query={settingsQuery}>
        {({ displayCurrency }) => (
          <ScreenBody ref={scrollRef}>
            <SyncCard />
            <RefusedRecords />
            <AccountSection title={t('sections.preferences')}>
              <CurrencySetting currencyCode={displayCurrency} />
              <NotificationSetting />
            </AccountSection>
            <BackupSection />
            <AccountSection title={t('sections.data')}>
              <ListRow
                icon={Upload}
                label={t('export')}
                onPress={() => navigation.navigate('ExportMuseum')}
              />
              <ListRow
                icon={Download}
                label={t('import')}
                onPress={() => navigation.navigate('ImportMuseum')}
              />
              <DeleteAllDataRow />
            </AccountSection>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
