import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { CategoryChip } from '@/components/exhibit/CategoryChip';
import { OpenCaptureButton } from '@/components/exhibit/OpenCaptureButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { useSuggestedCategories } from '@/hooks/beforeYouBuy/useSuggestedCategories';

export function EmptySearch({ cause }: { cause: 'noQuery' | 'noMatch' }): ReactNode {
  const { t } = useTranslation('beforeYouBuy');
  const navigation = useNavigation();
  const query = useSuggestedCategories();
  // With the illustration, the keyboard would cover the message.
  const isKeyboardVisible = useIsKeyboardVisible();
  const icon = cause === 'noQuery' ? ShoppingBag : Search;

  return (
    <QueryView query={query}>
      {(categories) => (
        <ScreenBody>
          <EmptyState
            illustration={!isKeyboardVisible && <BellJarIllustration icon={icon} />}
            title={t(`${cause}.title`)}
            hint={t(categories.length === 0 ? 'emptyMuseumHint' : `${cause}.hint`)}
          >
            {categories.length === 0 ? (
              <OpenCaptureButton />
            ) : (
              <View className="-mt-1.5 flex-row flex-wrap justify-center gap-x-2">
                {categories.map((category) => (
                  <CategoryChip
                    key={category}
                    category={category}
                    onPress={() => navigation.navigate('ExhibitList', { filter: { category } })}
                  />
                ))}
              </View>
            )}
          </EmptyState>
        </ScreenBody>
      )}
    </QueryView>
  );
}
