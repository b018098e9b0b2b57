import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderBand } from './HeaderBand';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

/** `children` are drawn below the title row, inside the band. */
export function ScreenHeader({
  title,
  onBack,
  onClose,
  actions,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBand>
      <View className="min-h-[52px] flex-row items-center gap-1 px-3 py-1">
        {onBack && <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onBack} />}
        <View className={onBack ? 'flex-1' : 'flex-1 pl-2'}>
          {title !== undefined && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
        </View>
        {actions}
        {onClose && <IconButton icon={X} label={t('actions.close')} onPress={onClose} />}
      </View>
      {children || <View className="h-1" />}
    </HeaderBand>
  );
}
