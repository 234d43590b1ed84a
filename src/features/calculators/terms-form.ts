import { addMonths, countMonthsBetween, type Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import type { NumberFormat } from '../../core/foundation/money/number-format';
import {
  formatRatePercent,
  parseMonthCount,
  parseRatePercent,
  type AccountTerms,
  type SavingsTerms,
} from '../../core/planning/calculators/account-terms';

/** The input of both calculators. Each ignores the fields of the other. */
export interface TermsForm {
  rateText: string;
  monthlyPayment: Amount;
  extraPayment: Amount;
  monthlyDeposit: Amount;
  monthCountText: string;
  compoundingsPerYear: SavingsTerms['compoundingsPerYear'];
}

const EMPTY_FORM: TermsForm = {
  rateText: '',
  monthlyPayment: 0,
  extraPayment: 0,
  monthlyDeposit: 0,
  monthCountText: '60',
  compoundingsPerYear: 12,
};

export function createTermsForm(
  terms: AccountTerms | null,
  balanceMonth: Month,
  numberFormat: NumberFormat,
): TermsForm {
  if (terms === null) {
    return EMPTY_FORM;
  }
  const form = { ...EMPTY_FORM, ...terms, rateText: formatRatePercent(terms.annualRatePercent, numberFormat) };
  if (terms.kind === 'loan') {
    return form;
  }
  const monthCount = countMonthsBetween(balanceMonth, terms.endMonth);
  return { ...form, monthCountText: monthCount > 0 ? String(monthCount) : '' };
}

/** Converts `form` to terms of `kind`. Returns null while a field is empty or invalid. */
export function parseTermsForm(form: TermsForm, kind: AccountTerms['kind'], balanceMonth: Month): AccountTerms | null {
  const { monthlyPayment, extraPayment, monthlyDeposit, compoundingsPerYear } = form;
  const annualRatePercent = parseRatePercent(form.rateText);
  if (annualRatePercent === null) {
    return null;
  }
  if (kind === 'loan') {
    return monthlyPayment === 0 ? null : { kind, annualRatePercent, monthlyPayment, extraPayment };
  }
  const monthCount = parseMonthCount(form.monthCountText);
  return monthCount === null
    ? null
    : { kind, annualRatePercent, compoundingsPerYear, monthlyDeposit, endMonth: addMonths(balanceMonth, monthCount) };
}
