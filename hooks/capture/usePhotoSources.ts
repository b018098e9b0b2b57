import { useMutation } from '@tanstack/react-query';

import { type Attachment, toAttachment, toImageAttachment } from '@/domain/capture/captureEntry';
import type { Services } from '@/services/services';

import { useServices } from '../useServices';

export type PhotoSource = 'camera' | 'library' | 'file';

async function pickAttachments(
  { photoPicker, documentPicker }: Services,
  source: PhotoSource,
  maxPhotoCount: number,
): Promise<Attachment[] | 'denied'> {
  switch (source) {
    case 'camera': {
      const result = await photoPicker.takePhoto();
      if (result.status === 'denied') return 'denied';
      return result.status === 'taken' ? [toImageAttachment(result.uri)] : [];
    }
    case 'library':
      return (await photoPicker.pickPhotos(maxPhotoCount)).map(toImageAttachment);
    case 'file': {
      const file = await documentPicker.pickFile();
      return file ? [toAttachment(file)] : [];
    }
  }
}

interface PhotoSources {
  openSource: (source: PhotoSource) => void;
  isCameraDenied: boolean;
  hasPickerFailed: boolean;
}

export function usePhotoSources(
  maxPhotoCount: number,
  onAttach: (attachments: readonly Attachment[]) => void,
): PhotoSources {
  const services = useServices();
  const { mutate, data, isError } = useMutation({
    mutationFn: (source: PhotoSource) => pickAttachments(services, source, maxPhotoCount),
    onSuccess(result) {
      if (result !== 'denied' && result.length > 0) onAttach(result);
    },
  });
  return { openSource: mutate, isCameraDenied: data === 'denied', hasPickerFailed: isError };
}
