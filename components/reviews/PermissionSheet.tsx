import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { useTimeout } from '@/components/ui/useTimeout';
import { usePermissionPrompt } from '@/hooks/reviews/usePermissionPrompt';

import { useEnableNotifications } from './useEnableNotifications';

// Capture's exit and the new card's entrance finish first.
const OPEN_DELAY_MS = 900;

/** Explains the notifications once, before the system asks for permission. */
export function PermissionSheet(): ReactNode {
  const { t } = useTranslation('reviews');
  const { isPromptDue, completePrompt } = usePermissionPrompt();
  const enableNotifications = useEnableNotifications();
  const [isOpen, setIsOpen] = useState(false);
  useTimeout(() => setIsOpen(true), isPromptDue ? OPEN_DELAY_MS : null);
  if (isOpen && !isPromptDue) setIsOpen(false);

  function acceptPrompt(): void {
    completePrompt();
    enableNotifications();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      illustration={<IconCircle icon={Bell} />}
      title={t('permission.title')}
      message={t('permission.message')}
      confirmLabel={t('permission.accept')}
      cancelLabel={t('permission.decline')}
      onConfirm={acceptPrompt}
      onClose={completePrompt}
    />
  );
}
