import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';

interface SearchBarProps extends PropsWithChildren {
  searchText: string;
  onChangeText: (searchText: string) => void;
  onClose: () => void;
}

export function SearchBar({
  searchText,
  onChangeText,
  onClose,
  children,
}: SearchBarProps): ReactNode {
  const { t } = useTranslation('gallery');
  const [initialText] = useState(searchText);
  useAndroidBackButton(onClose);

  return (
    <View className="flex-row items-center pl-5 pr-3">
      <View className="mr-1.5 flex-1">
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          defaultValue={initialText}
          autoFocus={initialText === ''}
          onChangeText={onChangeText}
        />
      </View>
      {children}
      <IconButton icon={X} label={t('search.close')} onPress={onClose} />
    </View>
  );
}
