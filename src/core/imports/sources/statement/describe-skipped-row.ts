import type { LazyText, Translator } from '../../../foundation/i18n/translator';
import type { SkippedRow, SkipReason } from './read-statement';

const REASON_TEXTS: Record<SkipReason, LazyText> = {
  noDate: (t) => t('No date'),
  noAmount: (t) => t('No amount'),
  zeroAmount: (t) => t('The amount is zero'),
  neutral: (t) => t('Neither spent nor received'),
  summary: (t) => t('A balance or a total'),
  cancelled: (t) => t('Declined or cancelled'),
  outsideTable: (t) => t('Outside the table of transactions'),
  otherCurrency: (t) => t('In another currency'),
};

export function describeSkippedRow(t: Translator, { row, reason }: SkippedRow): string {
  return t('Row {{rowNumber}}: {{reason}}', { rowNumber: row.number, reason: REASON_TEXTS[reason](t) });
}
