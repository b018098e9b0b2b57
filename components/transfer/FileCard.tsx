import Columns3 from 'lucide-react-native/icons/columns-3';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { OpenedFile } from '@/hooks/transfer/useImportFile';

interface FileCardProps {
  file: OpenedFile;
  /** Exhibits in an archive, data rows in a CSV file. */
  itemCount: number;
  onPickFile: () => void;
  onChangeColumns?: () => void;
}

export function FileCard({
  file,
  itemCount,
  onPickFile,
  onChangeColumns,
}: FileCardProps): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const isArchive = file.format === 'archive';
  return (
    <ListGroup>
      <ListRow
        icon={isArchive ? FileArchive : FileSpreadsheet}
        label={file.name ?? t('import.unnamedFile')}
        hint={t(isArchive ? 'common:exhibitCount' : 'mapping.rowCount', { count: itemCount })}
        trailing={
          <IconButton icon={FolderOpen} label={t('import.chooseAnother')} onPress={onPickFile} />
        }
      />
      {onChangeColumns && (
        <ListRow icon={Columns3} label={t('mapping.change')} onPress={onChangeColumns} />
      )}
    </ListGroup>
  );
}
