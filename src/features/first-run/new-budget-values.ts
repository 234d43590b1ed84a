import { isDebtKind, type AccountKind } from '../../core/domain/accounts/account-kind';
import type { DisplayPreferences } from '../../core/domain/preferences/get-display-preferences';
import { DATE_FORMATS } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import { negateAmount, roundAmount, type Amount } from '../../core/foundation/money/amount';
import {
  findCurrency,
  getCurrencySymbol,
  getMinorUnit,
  isZeroDecimalCurrency,
} from '../../core/foundation/money/currencies';
import { NUMBER_FORMATS } from '../../core/foundation/money/number-format';
import type { BudgetDestination, NewBudget } from '../../core/runtime/lifecycle/create-budget';
import { listStarterGroups } from '../../core/setup/starter-categories';

export interface NewBudgetValues extends Pick<NewBudget, 'name' | 'destination' | 'currencyCode' | 'budgetType'> {
  accountName: string;
  accountKind: AccountKind;
  /** The balance, or the amount owed when `accountKind` is a debt. */
  accountAmount: Amount;
  categoryNames: string[];
}

export function createInitialValues(
  t: Translator,
  deviceCurrencyCode: string | null,
  destination: BudgetDestination,
): NewBudgetValues {
  const categories = listStarterGroups(t).flatMap((group) => group.categories);
  return {
    name: t('My Budget'),
    destination,
    currencyCode: findCurrency(deviceCurrencyCode ?? '')?.code ?? '',
    budgetType: 'envelope',
    accountName: t('Checking'),
    accountKind: 'checking',
    accountAmount: 0,
    categoryNames: categories.filter(({ isSuggested }) => isSuggested).map(({ name }) => name),
  };
}

export function toNewBudget(t: Translator, values: NewBudgetValues): NewBudget {
  const { accountName, accountKind, accountAmount, categoryNames, ...fields } = values;
  // The amount can have been entered before a change to a currency without decimals.
  const amount = roundAmount(accountAmount, getMinorUnit(values.currencyCode));
  return {
    ...fields,
    firstAccount: {
      name: accountName,
      kind: accountKind,
      startingBalance: isDebtKind(accountKind) ? negateAmount(amount) : amount,
    },
    groups: listStarterGroups(t).map((group) => ({
      name: group.name,
      categoryNames: group.categories.map(({ name }) => name).filter((name) => categoryNames.includes(name)),
    })),
  };
}

/** Returns the formats that `setCurrency` gives a new budget in `currencyCode`. */
export function getCurrencyPreferences(currencyCode: string, areBalancesHidden: boolean): DisplayPreferences {
  const currency = findCurrency(currencyCode);
  return {
    currencyCode,
    dateFormat: DATE_FORMATS[0],
    moneyFormat: {
      numberFormat: currency?.numberFormat ?? NUMBER_FORMATS[0],
      currencySymbol: getCurrencySymbol(currencyCode),
      symbolPosition: currency?.symbolPosition ?? 'before',
      hasSymbolSpace: currency?.hasSymbolSpace ?? false,
      isFractionHidden: isZeroDecimalCurrency(currencyCode),
      isHidden: areBalancesHidden,
    },
  };
}
