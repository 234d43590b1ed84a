import { getMonthNotePreview } from '../../src/core/domain/budget/budget-notes';
import { searchCategories } from '../../src/core/domain/budget/search-categories';
import { listDebts, listRecentDebtorIds } from '../../src/core/domain/debts/list-debts';
import { listRepaymentOffers } from '../../src/core/domain/debts/repayment-offers';
import { findLogDetails } from '../../src/core/domain/history/log/find-log-details';
import { listLogEntries } from '../../src/core/domain/history/log/list-log-entries';
import { planCleanup } from '../../src/core/planning/cleanup/plan-cleanup';
import { calculateMonthForecast } from '../../src/core/planning/needs/calculate-month-forecast';
import { formatDebtMessage } from '../../src/core/reports/export/format-debt-request';
import { findRestoreRejection } from '../../src/core/sync/undo/restore-log-entry';
import { listAccountGroups } from '../../src/core/domain/accounts/account-groups';
import { getDisplayNames } from '../../src/core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../src/core/domain/accounts/get-transaction-labels';
import { guessAccountKinds } from '../../src/core/domain/accounts/guess-account-kinds';
import { findLastReconciledDate, sumClearedAfter } from '../../src/core/domain/accounts/reconcile-account';
import { planBudgetPreset } from '../../src/core/domain/budget/budget-presets';
import { getBudgetView } from '../../src/core/domain/budget/get-budget-view';
import { getHoldableAmount } from '../../src/core/domain/budget/hold-money';
import { listAmountSuggestions } from '../../src/core/domain/budget/list-amount-suggestions';
import {
  listCategoryTransactions,
  listRecentCategoryMonths,
  sumLaterTransactions,
} from '../../src/core/domain/budget/category-activity';
import { getMonthRange } from '../../src/core/domain/budget/month-range';
import { getScheduleTotals } from '../../src/core/planning/calendar/get-schedule-totals';
import { detectRecurringSeries } from '../../src/core/planning/recurring/detect-recurring-series';
import { listSuggestions } from '../../src/core/planning/recurring/list-suggestions';
import { forecastBalances } from '../../src/core/planning/calendar/forecast-balances';
import { getCalendarMonth } from '../../src/core/planning/calendar/get-calendar-month';
import { findCardSummary } from '../../src/core/planning/credit-cards/find-card-summary';
import { findStatementActivity } from '../../src/core/planning/credit-cards/find-statement-activity';
import { suggestPaymentTransfer } from '../../src/core/planning/credit-cards/suggest-payment-transfer';
import { findFundingTerms } from '../../src/core/planning/funding/funding-automation';
import { listFundingStatuses } from '../../src/core/planning/funding/list-funding-statuses';
import { getHistoryDetails } from '../../src/core/domain/history/get-history-details';
import { listHistoryEntries } from '../../src/core/domain/history/list-history-entries';
import { listCardMappings } from '../../src/core/imports/card-mappings';
import { listImportReviews } from '../../src/core/imports/import-reviews';
import { listLinkedAccounts } from '../../src/core/imports/sources/bank/linked-accounts';
import { listPendingImports, previewPendingImport } from '../../src/core/imports/pending-import-queries';
import { describeReceivedTransactions } from '../../src/core/integrations/notifications/describe-new-transactions';
import { listDueItems } from '../../src/core/integrations/notifications/list-due-items';
import { countPayeeTransactions } from '../../src/core/domain/payees/count-payee-transactions';
import { listPayeeLocations } from '../../src/core/domain/payees/payee-locations';
import { listFavoritePayeeIds, listRecentPayeeIds, suggestPayees } from '../../src/core/domain/payees/suggest-payees';
import { getDisplayPreferences } from '../../src/core/domain/preferences/get-display-preferences';
import { calculateIncomeReport } from '../../src/core/reports/calculate-income-report';
import { calculateSpendingReport } from '../../src/core/reports/calculate-spending-report';
import { createCardCalculator } from '../../src/core/reports/dashboards/card-calculator';
import { listCardLabels, parseCard } from '../../src/core/reports/dashboards/card-definition';
import { listPages } from '../../src/core/reports/dashboards/list-pages';
import { listAccountsWithTerms } from '../../src/core/planning/calculators/saved-terms';
import { findScheduleDetails } from '../../src/core/domain/schedules/find-schedule-details';
import { listLinkedTransactions } from '../../src/core/domain/schedules/linked-transactions';
import { listUpcomingTransactions } from '../../src/core/domain/schedules/list-upcoming-transactions';
import { listShortcutEntities } from '../../src/core/integrations/shortcuts/shortcut-entities';
import { listTags } from '../../src/core/domain/tags/list-tags';
import { listRecentTagNames } from '../../src/core/domain/tags/suggest-tags';
import { scanTags } from '../../src/core/domain/tags/summarize-tags';
import { planTemplates } from '../../src/core/planning/templates/plan-templates';
import { getStoredTemplates } from '../../src/core/planning/templates/stored-templates';
import type { Filter } from '../../src/core/domain/filters/filter';
import { listSavedFilters } from '../../src/core/domain/filters/saved-filters';
import { exportTransactions } from '../../src/core/reports/export/export-transactions';
import { sumByMonth } from '../../src/core/reports/sum-by-month';
import { listFilteredTransactions, OPTIONAL_FIELDS } from '../../src/core/domain/registers/list-filtered-transactions';
import {
  findPageStartDate,
  listRegisterTransactions,
} from '../../src/core/domain/registers/list-register-transactions';
import { scanRuleMatches } from '../../src/core/domain/transactions/scan-rule-matches';
import { listRecentCategoryIds, suggestCategories } from '../../src/core/domain/transactions/suggest-categories';
import { findTransaction } from '../../src/core/domain/transactions/transaction-queries';
import {
  countUncategorizedTransactions,
  findNextUncategorizedTransaction,
  summarizeUncategorizedTransactions,
} from '../../src/core/domain/registers/uncategorized-transactions';
import { listWidgetAccounts, listWidgetCategories } from '../../src/core/integrations/widgets/widget-items';
import { listRuleEntries } from '../../src/features/rules/list-rule-entries';
import { listRuleNames } from '../../src/components/rules/list-rule-options';
import { scanRuleWarnings } from '../../src/features/rules/scan-rule-warnings';
import { loadScheduleForm } from '../../src/features/schedules/schedule-form';
import { loadSavedTransaction } from '../../src/features/transaction-editor/load-saved-transaction';
import { calculateCardData } from '../support/card-builders';
import { ANY_TRANSACTION } from '../support/rule-builders';
import { TEST_MONTH, TEST_TODAY } from '../support/test-budget';
import { t } from '../support/test-translator';
import { calculateCustomReport } from '../../src/core/reports/custom-reports/calculate-custom-report';
import { createDefaultReport } from '../../src/core/reports/custom-reports/custom-report';
import { listReportNames, readCustomReport } from '../../src/core/reports/custom-reports/stored-reports';

const ADVANCED_CARDS = [
  ['budget-analysis-card', {}],
  ['age-of-money-card', { granularity: 'weekly' }],
  ['crossover-card', {}],
  ['balance-forecast-card', { monthsFromToday: 2, conditions: [{ field: 'notes', op: 'contains', value: 'a' }] }],
  ['sankey-card', { showTransfers: true }],
  ['sankey-card', { mode: 'budgeted' }],
  ['formula-card', { formula: '=QUERY("all")', queries: { all: {} } }],
];

const EVERY_FIELD_FILTER: Filter = {
  conditionsOp: 'or',
  conditions: ['account', 'account_group', 'category', 'category_group', 'payee', 'notes', 'imported_payee'].flatMap(
    (field) => ['contains', 'matches'].map((op) => ({ field, op, value: 'café' })),
  ),
};

const COORDINATES = { latitude: 52.37, longitude: 4.9 };
const MONTHS = { month: TEST_MONTH, currentMonth: TEST_MONTH };

/** Returns a call of each query that a screen, a widget or a notification runs. */
function listQueryCalls(database, { accountId, categoryId, transactionId, scheduleId, automationId, importId }) {
  const period = { startDate: '2026-01-10', endDate: '2027-12-20' };
  return [
    () => getDisplayPreferences(database, false),
    () => getDisplayNames(database),
    () => getMonthRange(database, TEST_MONTH),
    () => getBudgetView(database, TEST_MONTH, TEST_MONTH),
    () => getHoldableAmount(database, TEST_MONTH, TEST_MONTH),
    () => listRecentCategoryMonths(database, { categoryId, ...MONTHS }),
    () => listCategoryTransactions(database, { categoryId, month: TEST_MONTH, limit: 50 }),
    () => readAmountSuggestions(database),
    () => planBudgetPreset(database, { preset: 'threeMonthAverage', ...MONTHS }),
    () => planTemplates(database, { month: TEST_MONTH, mode: 'overwrite' }, TEST_TODAY),
    () => calculateMonthForecast(database, undefined, TEST_MONTH, TEST_TODAY),
    () => planCleanup(database, TEST_MONTH, TEST_MONTH),
    () => searchCategories(database, 'e', TEST_MONTH),
    () => sumLaterTransactions(database, TEST_TODAY),
    () => summarizeUncategorizedTransactions(database, TEST_MONTH),
    () => getMonthNotePreview(database, TEST_MONTH),
    () => getStoredTemplates(database, categoryId),
    () => listFundingStatuses(database, TEST_TODAY),
    () => findFundingTerms(database, automationId),
    () => listAccountGroups(database),
    () => guessAccountKinds(database),
    () => listAccountsWithTerms(database),
    () => findLastReconciledDate(database, accountId),
    () => sumClearedAfter(database, accountId, '2000-01-01'),
    () => findPageStartDate(database, null, 50),
    () => listRegisterTransactions(database, undefined, { accountId }),
    () => listRegisterTransactions(database, undefined, { accountId: null, searchText: 'café 12' }),
    () => listFilteredTransactions(database, undefined, { tag: 'work' }),
    () => listFilteredTransactions(database, undefined, { filters: [EVERY_FIELD_FILTER] }),
    () => listSavedFilters(database),
    () => summarizeAndExportList(database),
    () => readRegisterRows(database),
    () => loadSavedTransaction(database, transactionId),
    () => countUncategorizedTransactions(database),
    () => readCategorySuggestions(database),
    () => readHistory(database),
    () => readLog(database),
    () => countPayeeTransactions(database),
    () => suggestPayees(database, COORDINATES),
    () => listRecentPayeeIds(database, false),
    () => listFavoritePayeeIds(database),
    () => listRecentCategoryIds(database),
    () => listPayeeLocations(database),
    () => listDebts(database).map((debt) => formatDebtMessage(t, debt, getDisplayPreferences(database, false))),
    () => listRecentDebtorIds(database),
    () => listRepaymentOffers(database, TEST_TODAY),
    () => listTags(database),
    () => scanTags(database),
    () => listRecentTagNames(database),
    () => listRuleEntries(database),
    () => listRuleNames(database, t),
    () => scanRuleWarnings(database),
    () =>
      scanRuleMatches(database, undefined, {
        conditions: [ANY_TRANSACTION],
        conditionsOp: 'and',
        includesSplitLines: true,
      }),
    () => listUpcomingTransactions(database, TEST_TODAY, accountId),
    () => findScheduleDetails(database, scheduleId, { today: TEST_TODAY, requestedDate: null }),
    () => listLinkedTransactions(database, scheduleId, 10),
    () => loadScheduleForm(database, { scheduleId, transactionId: null, startDate: TEST_TODAY }),
    () => loadScheduleForm(database, { scheduleId: null, transactionId, startDate: TEST_TODAY }),
    () => getCalendarMonth(database, undefined, TEST_MONTH, TEST_TODAY),
    () => forecastBalances(database, undefined, TEST_TODAY, 90),
    () => getScheduleTotals(database, undefined, TEST_TODAY),
    async () => listSuggestions(database, await detectRecurringSeries(database, undefined, TEST_TODAY)),
    () => findCardSummary(database, accountId, TEST_TODAY),
    () => findStatementActivity(database, accountId, TEST_MONTH),
    () => suggestPaymentTransfer(database, accountId),
    () => listDueItems(database, t, { [accountId]: 3, [scheduleId]: 3 }, TEST_TODAY),
    () => listLinkedAccounts(database),
    () => listCardMappings(database),
    () => listPendingImports(database, TEST_TODAY, 50),
    () => previewPendingImport(database, importId, {}, TEST_TODAY),
    () => listImportReviews(database),
    ...OPTIONAL_FIELDS.map(
      (field) => () => calculateSpendingReport(database, undefined, t, { field, period, today: TEST_TODAY }),
    ),
    () => calculateIncomeReport(database, undefined, TEST_TODAY, null),
    () => readCards(database),
    ...ADVANCED_CARDS.map(
      ([typeId, meta]) =>
        () =>
          calculateCardData({ database }, typeId, meta),
    ),
    ...['Category', 'Payee', 'Account', 'Tag'].map(
      (grouping) => () =>
        calculateCustomReport(
          { database, signal: undefined, t, today: TEST_TODAY },
          {
            ...createDefaultReport(TEST_TODAY),
            grouping,
            interval: 'Weekly',
            dateRange: 'All time',
            sortOrder: 'name',
          },
        ),
    ),
    () => listReportNames(database).map(({ id }) => readCustomReport(database, id)),
    () => listWidgetCategories(database, null, TEST_MONTH),
    () => listWidgetAccounts(database, null),
    () => listShortcutEntities(database),
    () => readSyncNotice(database),
  ];
}

function readRegisterRows(database) {
  const names = getDisplayNames(database);
  return database
    .selectRows('SELECT id FROM client_live_transactions')
    .map(({ id }) => getTransactionLabels(t, findTransaction(database, id), names));
}

function readCards(database) {
  const cards = listPages(database).flatMap((page) => page.cards);
  const { calculateCard } = createCardCalculator(database);
  const definitions = cards.map(parseCard).filter(({ isOk }) => isOk);
  return Promise.all([
    listCardLabels(database, t, cards),
    ...definitions.map(({ value }) => calculateCard(undefined, t, { ...value, today: TEST_TODAY })),
  ]);
}

function readAmountSuggestions(database) {
  const [category] = getBudgetView(database, TEST_MONTH, TEST_MONTH).groups.flatMap((group) => group.categories);
  return category && listAmountSuggestions(database, { category, ...MONTHS });
}

function readCategorySuggestions(database) {
  const transaction = findNextUncategorizedTransaction(database, null, []);
  return transaction && suggestCategories(database, transaction, TEST_TODAY);
}

async function readLog(database) {
  const entries = await listLogEntries(database, undefined, { type: 'deleted' }, 100);
  const messages = database.selectRows(
    'SELECT max(timestamp) AS timestamp FROM messages_crdt GROUP BY dataset, "column"',
  );
  return Promise.all(
    [...entries, ...messages].flatMap(({ timestamp }) => [
      findLogDetails(database, timestamp),
      findRestoreRejection(database, undefined, timestamp),
    ]),
  );
}

function readHistory(database) {
  return listHistoryEntries(database, 50).map(({ id }) => getHistoryDetails(database, id));
}

function readSyncNotice(database) {
  return describeReceivedTransactions(database, t, 0, getDisplayPreferences(database, false).moneyFormat);
}

/** Returns the source text and the error of each query call that throws. */
export async function listFailingQueries({ budget, routeParameters }) {
  const failures = [];
  for (const runQuery of listQueryCalls(budget.database, routeParameters)) {
    try {
      await runQuery();
    } catch (error) {
      failures.push(`${runQuery}: ${error}`);
    }
  }
  return failures;
}

async function summarizeAndExportList(database) {
  const { items } = await listFilteredTransactions(database, undefined, {});
  const ids = items.map(({ id }) => id);
  return [sumByMonth(items, {}, '2027-01'), await exportTransactions(database, ids)];
}
