import { describeError } from '../../../foundation/errors/describe-error';
import type { Translator } from '../../../foundation/i18n/translator';

export const MAX_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;

const MAX_QUOTED_LENGTH = 40;

interface ErrorLocation {
  rowNumber: number;
  /** The content of the cell. */
  text: string;
}

const ERROR_TEXTS = {
  unavailable: (t) => t('This file can’t be opened. Save it on this device, and choose it again.'),
  empty: (t) => t('This file is empty. Download it from your bank again.'),
  pdf: (t) => t('This is a PDF, which can’t be imported. Download the statement as CSV, OFX, QIF, CAMT or XLSX.'),
  legacyExcel: (t) => t('This is an older or password-protected Excel file. Save it as XLSX or CSV first.'),
  archive: (t) => t('This is a ZIP archive, not an Excel workbook. Unpack it, and choose the statement inside.'),
  unknownFormat: (t) => t('This file isn’t a CSV, TSV, OFX, QFX, QIF, CAMT or XLSX statement.'),
  incomplete: (t) => t('This file is incomplete or damaged. Download it from your bank again.'),
  tooLarge: (t) => t('This file holds more than 20 MB. Download a shorter period.'),
  tooManyRows: (t) => t('This file has more than 100,000 rows. Download a shorter period.'),
  noTransactions: (t) => t('This file has no transactions.'),
  noDateColumn: (t) => t('No column of this file has dates with a day, a month and a year.'),
  noAmountColumn: (t) => t('No column of this file has amounts.'),
  noDirectionColumn: (t) => t('The amounts have no sign, and no column says which were spent and which received.'),
  unclosedQuote: (t, { rowNumber }) => t('Row {{rowNumber}} has a quotation mark that isn’t closed.', { rowNumber }),
  extraColumns: (t, { rowNumber }) =>
    t('Row {{rowNumber}} has more columns than the others, so its amount is uncertain.', { rowNumber }),
  outflowAndInflow: (t, { rowNumber }) =>
    t('Row {{rowNumber}} has both an outflow and an inflow, so its amount is uncertain.', { rowNumber }),
  unreadableAmount: (t, cell) => t('Row {{rowNumber}}: the amount “{{text}}” can’t be read.', cell),
  unreadableDate: (t, cell) => t('Row {{rowNumber}}: the date “{{text}}” can’t be read, or is before 1995.', cell),
  unreadableDirection: (t, cell) =>
    t('Row {{rowNumber}}: “{{text}}” doesn’t say whether the amount was spent or received.', cell),
} satisfies Record<string, (t: Translator, cell: ErrorLocation) => string>;

export type StatementErrorCode = keyof typeof ERROR_TEXTS;

/** The reason why a statement file cannot be read. It is thrown before anything is written. */
export class StatementError extends Error {
  readonly code: StatementErrorCode;
  readonly rowNumber: number;
  readonly text: string;

  constructor(
    code: StatementErrorCode,
    { rowNumber = 0, text = '', cause }: Partial<ErrorLocation> & ErrorOptions = {},
  ) {
    super(`The statement was rejected with ${code} at rowNumber ${rowNumber}`, { cause });
    this.name = 'StatementError';
    this.code = code;
    this.rowNumber = rowNumber;
    this.text = text.slice(0, MAX_QUOTED_LENGTH);
  }
}

/** Returns the text that the user sees for a thrown `error`. `maskText` is applied to a quoted cell. */
export function describeStatementError(
  t: Translator,
  error: unknown,
  maskText = (text: string): string => text,
): string {
  return error instanceof StatementError
    ? ERROR_TEXTS[error.code](t, { rowNumber: error.rowNumber, text: maskText(error.text) })
    : describeError(t, error);
}
