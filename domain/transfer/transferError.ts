type TransferErrorCode =
  | 'cancelled'
  | 'emptyFile'
  | 'notUtf8'
  | 'workbook'
  | 'csvTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'invalidQuotes'
  | 'notAnArchive'
  | 'archiveDamaged'
  | 'archiveTooLarge'
  | 'archiveTooNew';

/** An expected refusal, which the screens explain by `code`. */
export class TransferError extends Error {
  readonly code: TransferErrorCode;
  readonly rowNumber: number | undefined;

  constructor(
    code: TransferErrorCode,
    message: string,
    options: { cause?: unknown; rowNumber?: number } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.rowNumber = options.rowNumber;
  }
}

type TransferFailureCode = Exclude<TransferErrorCode, 'cancelled'> | 'unexpected';

export interface TransferFailure {
  code: TransferFailureCode;
  rowNumber?: number;
}

/** Returns null when there is nothing to explain, as after the user cancelled. */
export function toTransferFailure(error: Error | null): TransferFailure | null {
  if (!(error instanceof TransferError)) return error && { code: 'unexpected' };
  return error.code === 'cancelled' ? null : { code: error.code, rowNumber: error.rowNumber };
}
