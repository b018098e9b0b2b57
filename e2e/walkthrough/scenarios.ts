import { visitAccount, visitBackupFailures, visitOfflineAccount, visitRestore } from './account';
import {
  visitBatchCapture,
  visitCapture,
  visitKeepAdding,
  visitLongExhibit,
  visitLongTotals,
  visitSharedFile,
} from './capture';
import { visitDetail, visitLongPedestal, visitPedestal, visitPendingPedestal } from './exhibit';
import {
  visitCaptureFailures,
  visitFileFailures,
  visitPedestalFailures,
  visitUnreachableServer,
} from './failures';
import { visitEmptyTabs, visitFailureScreen, visitQueryStates } from './firstLaunch';
import {
  loadSampleMuseum,
  visitGallery,
  visitSearch,
  visitSelection,
  visitSelectionProgress,
  visitWidgetPreview,
} from './gallery';
import { visitBeforeYouBuy, visitPatterns, visitSparseYear, visitYearInReview } from './insights';
import {
  visitAnswerEditor,
  visitNextYear,
  visitReviewPrompt,
  visitReviewQueue,
  visitStaleNotification,
} from './reviews';
import { visitNamesOnly, visitSharedAccount } from './secondPhone';
import {
  visitArchiveImport,
  visitCsvImport,
  visitExport,
  visitExportProgress,
  visitLargeImport,
  visitRepeatedImport,
} from './transfer';
import type { Scenario } from './walkthrough';

export const SCENARIOS: Scenario[] = [
  {
    name: 'new museum',
    devSettings: { isOffline: true, isCameraDenied: true, isNotificationPromptPending: true },
    steps: [
      visitEmptyTabs,
      visitStaleNotification,
      visitCapture,
      visitLongExhibit,
      visitPendingPedestal,
      visitKeepAdding,
      visitSharedFile,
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
      visitAnswerEditor,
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
      visitRepeatedImport,
      visitCsvImport,
      visitReviewQueue,
      visitBackupFailures,
      visitQueryStates,
      visitSparseYear,
      visitFailureScreen,
    ],
  },
  {
    name: 'two phones',
    steps: [visitNamesOnly, visitSharedAccount, visitLargeImport, visitSelectionProgress],
  },
  {
    name: 'failures',
    steps: [visitCaptureFailures, visitPedestalFailures, visitFileFailures, visitUnreachableServer],
  },
];
