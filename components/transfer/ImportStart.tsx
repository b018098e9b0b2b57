import FileArchive from 'lucide-react-native/icons/file-archive';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/ScreenBody';
import type { TransferFailure } from '@/domain/transfer/transferError';

import { describeImportFailure } from './failureText';
import { TransferHeading } from './TransferHeading';

interface ImportStartProps {
  /** Why the previous file was refused. */
  failure: TransferFailure | null;
  onPickFile: () => void;
}

export function ImportStart({ failure, onPickFile }: ImportStartProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { title, message } = failure
    ? describeImportFailure(t, failure)
    : { title: t('import.heading'), message: t('import.hint') };
  return (
    <ScreenBody
      footer={
        <BottomBar variant="plain">
          <Button
            icon={FolderOpen}
            label={t(failure ? 'import.chooseAnother' : 'import.chooseFile')}
            onPress={onPickFile}
          />
        </BottomBar>
      }
    >
      <TransferHeading icon={failure ? FileX : PackageOpen} title={title} hint={message} />
      <ListGroup>
        <ListRow
          icon={FileArchive}
          label={t('import.archiveLabel')}
          hint={t('import.archiveHint')}
        />
        <ListRow icon={Table} label={t('import.csvLabel')} hint={t('import.csvHint')} />
      </ListGroup>
    </ScreenBody>
  );
}
