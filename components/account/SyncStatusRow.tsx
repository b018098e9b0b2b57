import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { RestoreProgress, SyncPhase } from '@/domain/sync/syncStatus';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocale } from '@/hooks/useLocale';
import { getProgressFraction } from '@/lib/getProgressFraction';

import { useSyncDetails } from './useSyncDetails';

const PHASE_ICONS: Record<SyncPhase, LucideIcon> = {
  backed_up: CloudCheck,
  waiting: CloudUpload,
  syncing: CloudUpload,
  restoring: CloudDownload,
  offline: CloudOff,
  unreachable: CloudOff,
  sign_in_needed: CloudOff,
  device_error: CloudAlert,
  refused: CloudAlert,
};
const PAUSED_PHASES = ['offline', 'unreachable', 'sign_in_needed', 'device_error'] as const;

function RestoreProgressBar({ stage, completedCount, totalCount }: RestoreProgress): ReactNode {
  const { t } = useTranslation('account');
  const { formatPercent } = useLocale();
  const fraction = getProgressFraction({ completedCount, totalCount });
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="textSecondary">
        {t(`restoring.${stage}`, { percent: formatPercent(fraction) })}
      </Text>
      <ProgressBar label={t('status.restoring')} fraction={fraction} />
    </View>
  );
}

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation('account');
  const { phase, restoreProgress } = useSyncStatus();
  const details = useSyncDetails();
  const isBackedUp = phase === 'backed_up';
  const pausedPhase = PAUSED_PHASES.find((candidate) => candidate === phase);

  return (
    <View className="flex-row gap-3 py-4">
      <View
        className={`h-11 w-11 items-center justify-center rounded-full ${isBackedUp ? 'bg-primaryMuted' : 'bg-surfaceMuted'}`}
      >
        <Icon icon={PHASE_ICONS[phase]} size={22} tone={isBackedUp ? 'primary' : 'emphasis'} />
      </View>
      <View className="flex-1">
        <Text variant="subtitle" aria-live="polite">
          {t(`status.${phase}`)}
        </Text>
        {phase === 'restoring' && restoreProgress ? (
          <RestoreProgressBar {...restoreProgress} />
        ) : (
          <Text variant="caption" tone="textSecondary">
            {details}
          </Text>
        )}
        {pausedPhase && (
          <Text variant="caption" tone="textSecondary" face="italic" className="mt-1">
            {t(`statusHints.${pausedPhase}`)}
          </Text>
        )}
      </View>
    </View>
  );
}
