import Camera from 'lucide-react-native/icons/camera';
import File from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PhotoSource } from '@/hooks/capture/usePhotoSources';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  maxPhotoCount: number;
  /** Called once the sheet has left the screen, since iOS presents no picker before that. */
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  isOpen,
  maxPhotoCount,
  onSelect,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const [selectedSource, setSelectedSource] = useState<PhotoSource | null>(null);

  function selectSource(source: PhotoSource): void {
    setSelectedSource(source);
    onClose();
  }

  function openSelectedSource(): void {
    setSelectedSource(null);
    if (selectedSource) onSelect(selectedSource);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('common:fields.photo')}
      onClose={onClose}
      onClosed={openSelectedSource}
    >
      <ListGroup>
        <ListRow icon={Camera} label={t('sources.camera')} onPress={() => selectSource('camera')} />
        <ListRow
          icon={Images}
          label={t('sources.library')}
          hint={maxPhotoCount > 1 ? t('sources.libraryHint', { maxPhotoCount }) : undefined}
          onPress={() => selectSource('library')}
        />
        <ListRow icon={File} label={t('sources.file')} onPress={() => selectSource('file')} />
      </ListGroup>
    </Sheet>
  );
}
