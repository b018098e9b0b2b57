import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'onClosed' | 'children'
> {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  confirmIcon?: LucideIcon;
  cancelLabel?: string;
  illustration?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  confirmIcon,
  cancelLabel,
  illustration,
  isDestructive = false,
  isBusy,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet label={title} hasCloseButton={false} {...sheetProps}>
      <View className="gap-3 pt-3">
        {illustration && <View className="items-center">{illustration}</View>}
        <View className="mb-3 gap-2">
          <Text role="heading" variant="headline" className="text-center">
            {title}
          </Text>
          <Text tone="textSecondary" className="text-center">
            {message}
          </Text>
        </View>
        {children}
        {error !== undefined && <Notice variant="error" message={error} />}
        <Button
          label={confirmLabel}
          icon={confirmIcon}
          variant={isDestructive ? 'destructive' : 'filled'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="outline"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
