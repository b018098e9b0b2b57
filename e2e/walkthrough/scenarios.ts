import { visitAccount, visitBackupFailures, visitOfflineAccount, visitRestore } from './account';
import {
  visitBatchCapture,
  visitCapture,
  visitKeepAdding,
  visitLongExhibit,
  visitLongTotals,
} from './capture';
import { visitDetail, visitLongPedestal, visitPedestal, visitPendingPedestal } from './exhibit';
import { visitEmptyTabs, visitFailureScreen, visitQueryStates } from './firstLaunch';
import {
  loadSampleMuseum,
  visitGallery,
  visitSearch,
  visitSelection,
  visitWidgetPreview,
} from './gallery';
import { visitBeforeYouBuy, visitPatterns, visitYearInReview } from './insights';
import { visitNextYear, visitReviewPrompt, visitReviewQueue } from './reviews';
import { visitArchiveImport, visitCsvImport, visitExport, visitExportProgress } from './transfer';
import type { Scenario } from './walkthrough';

export const SCENARIOS: Scenario[] = [
  {
    name: 'new museum',
    devSettings: { isOffline: true, isCameraDenied: true, isNotificationPromptPending: true },
    steps: [
      visitEmptyTabs,
      visitCapture,
      visitLongExhibit,
      visitPendingPedestal,
      visitKeepAdding,
      visitLongTotals,
      visitOfflineAccount,
      visitBatchCapture,
    ],
  },
  {
    name: 'sample museum',
    steps: [
      loadSampleMuseum,
      visitGallery,
      visitSearch,
      visitSelection,
      visitDetail,
      visitPedestal,
      visitYearInReview,
      visitReviewPrompt,
      visitPatterns,
      visitBeforeYouBuy,
      visitWidgetPreview,
      visitLongPedestal,
      visitNextYear,
    ],
  },
  {
    name: 'account and data',
    steps: [
      visitArchiveImport,
      visitExport,
      visitAccount,
      visitRestore,
      visitExportProgress,
      visitCsvImport,
      visitReviewQueue,
      visitBackupFailures,
      visitQueryStates,
      visitFailureScreen,
    ],
  },
];
