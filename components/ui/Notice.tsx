import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FirstLineIcon } from './FirstLineIcon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const FILL_CLASSES = {
  muted: 'bg-surfaceMuted',
  surface: 'bg-surface',
  error: 'bg-dangerMuted',
};

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message?: string;
  icon?: LucideIcon;
  variant?: keyof typeof FILL_CLASSES;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
}

export function Notice({
  title,
  message,
  variant = 'muted',
  icon = variant === 'error' ? CircleAlert : undefined,
  action,
  children,
}: NoticeProps): ReactNode {
  const isError = variant === 'error';
  return (
    <View className={`gap-3 rounded-card px-4 py-3.5 ${FILL_CLASSES[variant]}`}>
      <View className="flex-row gap-3">
        {icon && (
          <FirstLineIcon
            textVariant={title === undefined ? 'caption' : 'body'}
            icon={icon}
            tone={isError ? 'danger' : 'emphasis'}
          />
        )}
        <View className="flex-1">
          <View
            accessible
            role={isError ? 'alert' : undefined}
            aria-live="polite"
            className="gap-0.5"
          >
            {title !== undefined && <Text face="semibold">{title}</Text>}
            {message !== undefined && (
              <Text variant="caption" tone={isError ? 'textPrimary' : 'textSecondary'}>
                {message}
              </Text>
            )}
          </View>
          {action && (
            <View className="-mb-2.5 items-start">
              <LinkButton variant="button" {...action} />
            </View>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
