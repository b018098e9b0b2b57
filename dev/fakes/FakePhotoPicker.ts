import type { CameraResult, PhotoPicker } from '@/services/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  cameraResult: CameraResult = { status: 'cancelled' };
  libraryUris: string[] = [];
  pendingUris: string[] = [];

  async takePhoto(): Promise<CameraResult> {
    return this.cameraResult;
  }

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.libraryUris.slice(0, maxCount);
  }

  async recoverPendingPhotos(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }
}
