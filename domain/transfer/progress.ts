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

const MIN_REPORT_INTERVAL_MS = 200;

/** Drawing a report costs more than a batch of rows does. A new phase is always reported. */
export function throttleProgress(
  onProgress: (progress: TransferProgress) => void,
  getNowMs: () => number,
): (progress: TransferProgress) => void {
  let lastPhase: TransferPhase | null = null;
  let lastReportMs = 0;

  return (progress) => {
    const nowMs = getNowMs();
    if (progress.phase === lastPhase && nowMs - lastReportMs < MIN_REPORT_INTERVAL_MS) return;
    lastPhase = progress.phase;
    lastReportMs = nowMs;
    onProgress(progress);
  };
}
