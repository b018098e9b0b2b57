import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { IconButton } from '@/components/ui/IconButton';

const BUTTON_VARIANTS = { band: 'plain', photo: 'surface', pedestal: 'onDark' } as const;

interface DetailHeaderProps {
  exhibitId: string;
  background: keyof typeof BUTTON_VARIANTS;
  onDelete: () => void;
}

export function DetailHeader({ exhibitId, background, onDelete }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const variant = BUTTON_VARIANTS[background];
  return (
    <HeaderBand isTransparent={background !== 'band'}>
      {background === 'pedestal' && <FocusedStatusBar style="light" />}
      <View className="flex-row gap-2 px-4 py-1.5">
        <IconButton
          icon={ArrowLeft}
          label={t('actions.back')}
          variant={variant}
          onPress={navigation.goBack}
        />
        <View className="flex-1" />
        <IconButton
          icon={Pencil}
          label={t('actions.edit')}
          variant={variant}
          onPress={() => navigation.navigate('EditExhibit', { exhibitId })}
        />
        <IconButton icon={Trash} label={t('actions.delete')} variant={variant} onPress={onDelete} />
      </View>
    </HeaderBand>
  );
}
