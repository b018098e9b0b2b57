import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultList } from '@/components/beforeYouBuy/ResultList';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useExhibitSearch } from '@/hooks/beforeYouBuy/useExhibitSearch';

export function BeforeYouBuyScreen(): ReactNode {
  const { t } = useTranslation(['beforeYouBuy', 'common']);
  const { query, changeSearchText, loadMoreMatches } = useExhibitSearch();

  return (
    <Screen>
      <ScreenHeader title={t('common:tabs.beforeYouBuy')}>
        <View className="px-5 pb-4">
          <SearchField
            label={t('searchLabel')}
            placeholder={t('searchPlaceholder')}
            onChangeText={changeSearchText}
          />
        </View>
      </ScreenHeader>
      <KeyboardAvoidingBody>
        <QueryView query={query}>
          {(result) => <ResultList result={result} onShowMore={loadMoreMatches} />}
        </QueryView>
      </KeyboardAvoidingBody>
    </Screen>
  );
}
