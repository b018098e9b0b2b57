import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type LeaveOptions, useLeaveConfirmation } from '@/hooks/capture/useLeaveConfirmation';

interface DiscardSheetProps extends LeaveOptions {
  title: string;
  message: string;
}

/** Opens by itself when the user leaves a screen that has unsaved work. */
export function DiscardSheet({ title, message, ...leaveOptions }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation('capture');
  const sheetProps = useLeaveConfirmation(leaveOptions);
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      {...sheetProps}
    />
  );
}
