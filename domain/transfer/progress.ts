export type TransferPhase =
  | 'packingPhotos'
  | 'packingExhibits'
  | 'packingRows'
  | 'readingRows'
  | 'checkingRows'
  | 'readingExhibits'
  | 'readingPhotos'
  | 'saving';

export interface TransferProgress {
  phase: TransferPhase;
  completedCount: number;
  totalCount: number;
}
