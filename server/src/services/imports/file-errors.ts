import { LIMITS } from '@fingerpost/domain/limits';
import { formatNumber } from '@fingerpost/domain/text';
import { createTooLargeError, createValidationError, type ServiceError } from '../../errors';

export function createFileError(message: string): ServiceError {
  return createValidationError({ file: message });
}

export function createUnsupportedFormatError(): ServiceError {
  return createFileError(
    'This kind of file cannot be read. Save it as CSV, or as an Excel workbook (.xlsx) with no password.',
  );
}

export function createLimitError(message: string): ServiceError {
  return createTooLargeError('file', message);
}

export function createRowLimitError(): ServiceError {
  return createLimitError(
    `An import can hold at most ${formatNumber(LIMITS.importRows)} rows. Split the file.`,
  );
}

export function createOccurrenceLimitError(): ServiceError {
  return createLimitError(
    `An import can hold at most ${formatNumber(LIMITS.importRows)} occurrences. Choose fewer dates, or remove the events that repeat most often.`,
  );
}
