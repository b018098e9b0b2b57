import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-[50px] flex-1 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  label: string;
  icon?: LucideIcon;
  hint?: string;
  value?: string;
  /** A control at the end of the row, outside the pressable area. It replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Pass false when `onPress` acts at once and opens nothing. */
  hasChevron?: boolean;
}

export function ListRow({
  label,
  icon,
  hint,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled,
  hasChevron = !trailing && !isDestructive,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} size={19} tone={isDestructive ? 'danger' : 'emphasis'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={isDestructive ? 'danger' : 'textPrimary'} className="max-w-full">
            {label}
          </Text>
          {value !== undefined && (
            <Text tone="textSecondary" className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {hint !== undefined && (
          <Text variant="caption" tone="textSecondary">
            {hint}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <PressableScale className={ROW_CLASSES} disabled={isDisabled} onPress={() => onPress()}>
          {content}
          {hasChevron && <Icon icon={ChevronRight} size={18} tone="textSecondary" />}
        </PressableScale>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
