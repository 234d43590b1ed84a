import { createRandom } from '../../src/core/setup/sample/create-random';
import { findOrCreatePayee } from '../../src/core/domain/payees/create-payee';
import { addCalendarDays } from '../../src/core/foundation/dates/calendar-date';
import { SHOULD_APPROVE_AUTOMATICALLY } from '../../src/core/imports/import-preferences';
import {
  deleteReleasedPendingCharge,
  dismissImportReview,
  listImportReviews,
  mergePendingCharge,
} from '../../src/core/imports/import-reviews';
import { approveAllPendingImports, discardPendingImport } from '../../src/core/imports/pending-import-commands';
import { countPendingImports } from '../../src/core/imports/pending-import-queries';
import { listEntriesById, listSavedEntries } from '../../src/core/imports/queue/queries';
import { confirmPossibleMatch, rejectPossibleMatch } from '../../src/core/imports/reviews/answer-question';
import { mergeDuplicateImport } from '../../src/core/imports/reviews/merge-duplicate-import';
import { importBankMessage } from '../../src/core/imports/sources/message/import-bank-message';
import { logTransaction } from '../../src/core/imports/sources/tap/log-transaction';
import { insertTransaction } from '../support/builders';
import {
  answerQuestion,
  createImportBudget,
  importBankRecords,
  mapCard,
  readPayments,
  readQuestions,
} from '../support/import-builders';
import { createTestBudget, mergeBudgets, runCommand } from '../support/test-budget';
import {
  generatePayments,
  ID_SCHEMES,
  listBankRecords,
  MAX_BOOKING_DAY_COUNT,
  PAYMENT_DAY_COUNT,
  START_DATE,
} from './generate-payments';

/** Set IMPORT_SEED_COUNT for a longer search. */
const SEEDS = Array.from({ length: Number(process.env.IMPORT_SEED_COUNT ?? 2) }, (_, index) => index + 1);

const MAX_STEP_COUNT = 200;

function reportPayment(
  client,
  { index, merchant, date, amount, pendingChargeAmount, isEntered, isTapped, hasMessage },
) {
  const { budget, accountId } = client;
  const [notes, amountText] = [String(index), (-pendingChargeAmount / 100).toFixed(2)];
  if (isEntered) {
    const payeeId = runCommand(budget, (change) => findOrCreatePayee(change, merchant.name));
    insertTransaction(budget, { accountId, date, amount, payeeId, notes });
  }
  if (isTapped) {
    logTransaction(budget, { invocationId: notes, accountId, amountText, merchant: merchant.name, notes });
  }
  if (hasMessage) {
    const text = `You spent $${amountText} at ${merchant.name} with card ending 4410.`;
    importBankMessage(budget, { invocationId: notes, text });
  }
}

const getRecordIndex = ({ id, source, notes }) => (source === 'bank' ? notes : id.split(':')[1]);

/** Returns the indexes of the true payments behind a transaction or an entry. Equal payments can exchange records. */
function listPaymentIndexes({ database }, id) {
  const row = database.selectRow("SELECT notes, raw_synced_data ->> 'notes' FROM transactions WHERE id = ?", [id]);
  const entries = [...listEntriesById(database, [id]), ...listSavedEntries(database, [id])];
  return [...Object.values(row ?? {}), ...entries.map(({ record }) => getRecordIndex(record))];
}

function resolveReview(change, { record, transaction, settlement, duplicate }) {
  if (duplicate !== null) {
    (duplicate.notes === transaction.notes ? mergeDuplicateImport : dismissImportReview)(change, record.id);
  } else if (settlement !== null && settlement.notes === (record.notes ?? transaction.notes)) {
    mergePendingCharge(change, record.id);
  } else if (transaction === null) {
    discardPendingImport(change, record.id);
  } else {
    deleteReleasedPendingCharge(change, transaction.id);
  }
}

/** Answers every question and review truthfully, and approves the rest. Only `capturingClient` can trace a message. */
async function emptyQueue(client, capturingClient = client) {
  const { budget } = client;
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT && countPendingImports(budget.database) > 0; stepIndex += 1) {
    const [question] = readQuestions(client);
    const [review] = listImportReviews(budget.database);
    if (question) {
      const indexes = [client, capturingClient].flatMap((other) => listPaymentIndexes(other.budget, question.match.id));
      const isSame = indexes.includes(getRecordIndex(question.record));
      answerQuestion(client, isSame ? confirmPossibleMatch : rejectPossibleMatch);
    } else if (review) {
      runCommand(budget, (change) => resolveReview(change, review));
    } else {
      await approveAllPendingImports(budget);
    }
  }
}

/** Simulates one client that enters, taps and receives bank messages, and two clients that run bank sync. */
async function runSimulation(seed, getId) {
  const random = createRandom(seed);
  const payments = generatePayments(random);
  const client = createImportBudget({ isAutomatic: seed % 2 === 0 });
  const otherClient = { ...client, budget: createTestBudget() };
  otherClient.budget.settings.setValue(SHOULD_APPROVE_AUTOMATICALLY, true);
  mapCard(client, 'message', '4410');
  const lastDayIndex = PAYMENT_DAY_COUNT + MAX_BOOKING_DAY_COUNT;
  for (let dayIndex = 0; dayIndex <= lastDayIndex; dayIndex += 1) {
    const today = addCalendarDays(START_DATE, dayIndex);
    [client, otherClient].forEach(({ budget }) => budget.clock.setToday(today));
    payments.filter(({ date }) => date === today).forEach((payment) => reportPayment(client, payment));
    const action =
      dayIndex === lastDayIndex ? 'syncAndReview' : random.pickItem(['none', 'sync', 'syncAndReview', 'otherSync']);
    const records = listBankRecords(payments, today, getId);
    if (action === 'otherSync') {
      mergeBudgets(client.budget, otherClient.budget);
      await importBankRecords(otherClient, ...records);
      await emptyQueue(otherClient, client);
      mergeBudgets(client.budget, otherClient.budget);
    } else if (action !== 'none') {
      await importBankRecords(client, ...records);
    }
    if (action === 'syncAndReview') {
      await emptyQueue(client);
    }
  }
  return { client, payments };
}

describe.each(Object.keys(ID_SCHEMES))('payments from several sources, with %s bank ids', (idScheme) => {
  it.each(SEEDS)('are in the account once each, with seed %i', async (seed) => {
    const { client, payments } = await runSimulation(seed, ID_SCHEMES[idScheme]);

    const expectedPayments = payments
      .filter(({ isReleased }) => !isReleased)
      .map(({ merchant, amount }) => `${merchant.bankName} ${amount}`);
    const actualPayments = readPayments(client).map(({ importedPayee, amount }) => `${importedPayee} ${amount}`);
    expect(actualPayments.sort()).toEqual(expectedPayments.sort());
  });
});
