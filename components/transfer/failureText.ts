import type { TFunction } from 'i18next';

import {
  GIGABYTE,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_CSV_BYTE_COUNT,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_ROW_COUNT,
  MAX_IMAGE_BYTE_COUNT,
  MEGABYTE,
} from '@/domain/transfer/limits';
import type { TransferFailure } from '@/domain/transfer/transferError';

export const LIMIT_VALUES = {
  maxGigabytes: MAX_ARCHIVE_BYTE_COUNT / GIGABYTE,
  maxImageMegabytes: MAX_IMAGE_BYTE_COUNT / MEGABYTE,
  maxMegabytes: MAX_CSV_BYTE_COUNT / MEGABYTE,
  maxRowCount: MAX_CSV_ROW_COUNT,
  maxColumnCount: MAX_CSV_COLUMN_COUNT,
};

export function describeImportFailure(
  t: TFunction<'transfer'>,
  { code, rowNumber }: TransferFailure,
): { title: string; message: string } {
  return {
    title: t(`errors.${code}.title`),
    message: t(`errors.${code}.hint`, { ...LIMIT_VALUES, rowNumber }),
  };
}
