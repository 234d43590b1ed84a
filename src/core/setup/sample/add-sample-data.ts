import { createAccountGroup } from '../../domain/accounts/account-groups';
import { addStartingBalance } from '../../domain/accounts/add-starting-balance';
import { createAccount } from '../../domain/accounts/create-account';
import { updateAccount } from '../../domain/accounts/update-account';
import { deleteCategory } from '../../domain/budget/delete-categories';
import { mergePayees } from '../../domain/payees/edit-payees';
import { recordPayeeLocation } from '../../domain/payees/payee-locations';
import { writeTagRow } from '../../domain/tags/apply-pending-tag-edits';
import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import { AMOUNT_SCALE } from '../../foundation/money/amount';
import { saveCardMapping } from '../../imports/card-mappings';
import { saveAccountTerms } from '../../planning/calculators/saved-terms';
import { saveCardDays } from '../../planning/credit-cards/card-details';
import { setUpBudget } from '../set-up-budget';
import { addSamplePlans } from './add-sample-plans';
import { addSampleRules } from './add-sample-rules';
import { addSampleSchedules } from './add-sample-schedules';
import { addSampleTransactions, reconcileSampleAccounts } from './add-sample-transactions';
import { generateHouseholdTransactions, listRecentTransactions } from './generate-household-transactions';
import { ACCOUNTS, ACCOUNTS_BY_GROUP, COLORS_BY_TAG, MONTHLY_BUDGET, PAYEE_LOCATIONS } from './household-plan';
import type { CommitStep, SampleContext } from './sample-context';
import { translateSampleName } from './translate-sample-name';

const HISTORY_MONTH_COUNT = 12;

/** Fills an empty budget with one year of a household, up to today. */
export async function addSampleData(commitStep: CommitStep, currencyCode = 'USD'): Promise<void> {
  const { today, time } = await commitStep((context) => {
    setUpSampleBudget(context, currencyCode);
    return context.change;
  });
  const firstMonth = addMonths(getMonth(today), -HISTORY_MONTH_COUNT);
  const transactions = [...listRecentTransactions(today), ...generateHouseholdTransactions(firstMonth, today)].map(
    (transaction, index) => ({ ...transaction, sortOrder: time - index }),
  );

  await commitStep((context) => addAccounts(context, firstMonth));
  const scheduleIdsByPayeeId = await commitStep(addSampleSchedules);
  await addSampleTransactions(commitStep, transactions, scheduleIdsByPayeeId);
  await reconcileSampleAccounts(commitStep);
  await commitStep(addAccountDetails);
  await commitStep(addSampleRules);
  await commitStep(mergeDuplicates);
  await commitStep((context) => addSamplePlans(context, firstMonth));
  await commitStep(addLocationsAndTags);
}

function setUpSampleBudget({ change, t }: SampleContext, currencyCode: string): void {
  const groups = Object.entries(MONTHLY_BUDGET).map(([name, amounts]) => ({
    name: translateSampleName(t, name),
    categoryNames: Object.keys(amounts).map((categoryName) => translateSampleName(t, categoryName)),
  }));
  setUpBudget(change, t, { currencyCode, budgetType: 'envelope', groups });
}

function addAccounts({ change, t }: SampleContext, firstMonth: Month): void {
  for (const { startingBalance, ...account } of ACCOUNTS) {
    const accountId = createAccount(change, { ...account, name: translateSampleName(t, account.name) });
    if (startingBalance !== 0) {
      addStartingBalance(change, { accountId, date: `${firstMonth}-01`, amount: startingBalance * AMOUNT_SCALE });
    }
  }
}

/** Adds the account groups, the terms of the loan and the savings, and the card's billing cycle and mappings. */
function addAccountDetails({ change, t, getAccountId }: SampleContext): void {
  for (const [groupName, accountNames] of Object.entries(ACCOUNTS_BY_GROUP)) {
    const groupId = createAccountGroup(change, translateSampleName(t, groupName));
    accountNames.forEach((name) => updateAccount(change, getAccountId(name), { groupId }));
  }
  saveAccountTerms(change, getAccountId('Car Loan'), {
    kind: 'loan',
    annualRatePercent: 5.9,
    monthlyPayment: 34500,
    extraPayment: 0,
  });
  saveAccountTerms(change, getAccountId('Savings'), {
    kind: 'savings',
    annualRatePercent: 3.75,
    compoundingsPerYear: 12,
    monthlyDeposit: 75000,
    endMonth: addMonths(getMonth(change.today), 120),
  });
  const cardAccountId = getAccountId('Credit Card');
  saveCardDays(change, cardAccountId, { statementDay: 28, dueDay: 26 });
  saveCardMapping(change, { source: 'tap', card: 'Rewards Visa', accountId: cardAccountId });
  saveCardMapping(change, { source: 'message', card: '4410', accountId: cardAccountId });
}

function mergeDuplicates({ change, getPayeeId, getCategoryId }: SampleContext): void {
  mergePayees(change, getPayeeId('Green Basket'), [getPayeeId('Green Basket Express')]);
  deleteCategory(change, getCategoryId('Snacks'), getCategoryId('Groceries'));
}

function addLocationsAndTags({ change, getPayeeId }: SampleContext): void {
  for (const { payeeName, ...coordinates } of PAYEE_LOCATIONS) {
    recordPayeeLocation(change, getPayeeId(payeeName), coordinates);
  }
  for (const [name, color] of Object.entries(COLORS_BY_TAG)) {
    writeTagRow(change, { previousName: name, name, color });
  }
}
