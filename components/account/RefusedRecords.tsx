import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { RefusedRecord } from '@/domain/sync/syncStatus';
import { usePendingBackup, useRetryRefusedRecords } from '@/hooks/sync/usePendingBackup';

import { AccountSection } from './AccountSection';

function RefusedRecordRow({ subject, errorCode, exhibit }: RefusedRecord): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const refusalHint = t(subject === 'photo' ? 'refused.photo' : 'refused.record');
  const hint = errorCode === 'quota_exceeded' ? t('refused.quota') : refusalHint;

  if (exhibit === null) {
    return (
      <ListRow
        label={t(subject === 'settings' ? 'sections.preferences' : 'refused.deletedExhibit')}
        hint={hint}
      />
    );
  }
  return (
    <ListRow
      label={exhibit.title}
      hint={hint}
      onPress={() => navigation.navigate('ExhibitDetail', { exhibitId: exhibit.id })}
    />
  );
}

export function RefusedRecords(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const pendingBackup = usePendingBackup().data;
  const retry = useRetryRefusedRecords();
  if (!pendingBackup?.refusedCount) return null;

  return (
    <AccountSection title={t('refused.title', { count: pendingBackup.refusedCount })}>
      {pendingBackup.refusedRecords.map((record, index) => (
        <RefusedRecordRow key={index} {...record} />
      ))}
      <ListRow
        icon={RotateCw}
        label={t('common:actions.tryAgain')}
        hint={retry.isError ? t('failures.device') : undefined}
        hasChevron={false}
        onPress={retry.mutate}
      />
    </AccountSection>
  );
}
