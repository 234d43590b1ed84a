import { getTransferPayeeId, insertCategory, insertPayee, insertTransaction } from '../../../../test/support/builders';
import {
  answerQuestion,
  createImportBudget,
  importBankRecords,
  insertLinkedAccount,
  mapCard,
  readAmounts,
  readPayments,
  readQuestions,
} from '../../../../test/support/import-builders';
import { insertSchedule, readSchedule } from '../../../../test/support/schedule-builders';
import { runCommand } from '../../../../test/support/test-budget';
import { removeTransaction } from '../../../../test/support/transaction-builders';
import { findPayee } from '../../domain/payees/payee-queries';
import { setPreference } from '../../domain/preferences/preferences';
import { advanceSchedules } from '../../domain/schedules/advance-schedules';
import { approveAllPendingImports } from '../pending-import-commands';
import { countPendingImports } from '../pending-import-queries';
import { confirmPossibleMatch, rejectPossibleMatch } from '../reviews/answer-question';
import { importBankMessage } from '../sources/message/import-bank-message';
import { logTransaction } from '../sources/tap/log-transaction';

function createClient({ isAutomatic = true } = {}) {
  const client = createImportBudget({ isAutomatic });
  runCommand(client.budget, (change) => setPreference(change, 'defaultCurrencyCode', 'USD'));
  mapCard(client, 'message', '4410');
  return client;
}

function insertManualTransaction({ budget }, name, fields = {}) {
  return insertTransaction(budget, { amount: -2000, payeeId: insertPayee(budget, { name }), ...fields });
}

function importMessage({ budget }, merchant, fields = {}) {
  const text = `You spent $20.00 at ${merchant} with card ending 4410.`;
  return importBankMessage(budget, { invocationId: '1', text, ...fields });
}

function logTap({ budget, accountId }, fields = {}) {
  return logTransaction(budget, { invocationId: '1', amountText: '20.00', merchant: 'Kiosk', accountId, ...fields });
}

function readPayeeNames(client) {
  return readPayments(client)
    .map(({ payeeId }) => findPayee(client.budget.database, payeeId)?.name)
    .sort();
}

const countOpenImports = ({ budget }) => countPendingImports(budget.database);

describe('a payment from a file import', () => {
  it('matches the bank’s oldest record, a day later', async () => {
    const client = createClient();
    const fields = { importedId: 'FITID-1', importedPayee: 'FUEL STOP 22', isCleared: true };
    insertTransaction(client.budget, { amount: -4000, date: '2027-01-14', ...fields });

    await importBankRecords(client, {});

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1' }]);
  });
});

describe('a manual transaction', () => {
  const PARKING = { transactionId: 'P', amount: '-20.00', payeeName: 'City Parking', date: '2027-01-08' };
  const FLORIST = { transactionId: 'F', amount: '-20.00', payeeName: 'PINE FLORIST 0042', date: '2027-01-14' };

  function createClientWithFlorist() {
    const client = createClient();
    insertManualTransaction(client, 'Pine Florist', { date: '2027-01-12' });
    return client;
  }

  it('matches the bank’s cryptic name two days later without a question', async () => {
    const client = createClientWithFlorist();

    await importBankRecords(client, { ...FLORIST, payeeName: 'SQ *GRNHSE 8841' });

    expect(readPayeeNames(client)).toEqual(['Pine Florist']);
    expect(countOpenImports(client)).toBe(0);
  });

  it('is a possible match for another merchant four days earlier', async () => {
    const client = createClientWithFlorist();

    await importBankRecords(client, PARKING);

    expect(readQuestions(client)).toMatchObject([
      { record: { merchant: 'City Parking' }, match: { name: 'Pine Florist' } },
    ]);
  });

  it.each([
    ['both', [PARKING, FLORIST]],
    ['only the florist', [FLORIST]],
  ])('ends beside that merchant when the next sync lists %s', async (_name, records) => {
    const client = createClientWithFlorist();
    await importBankRecords(client, PARKING);

    await importBankRecords(client, ...records);

    expect(readPayeeNames(client)).toEqual(['City Parking', 'Pine Florist']);
    expect(countOpenImports(client)).toBe(0);
  });

  it('is only a possible match for a cryptic name when another payee fits too', async () => {
    const client = createClientWithFlorist();
    insertManualTransaction(client, 'Barber', { date: '2027-01-13' });

    await importBankRecords(client, { ...FLORIST, payeeName: 'SQ *GRNHSE 8841' });

    expect(readQuestions(client)).toHaveLength(1);
  });

  it('stays a question in the next sync after the other possible match is deleted', async () => {
    const client = createClientWithFlorist();
    const barberTransactionId = insertManualTransaction(client, 'Barber', { date: '2027-01-13' });
    const record = { ...FLORIST, payeeName: 'SQ *GRNHSE 8841' };
    await importBankRecords(client, record);
    removeTransaction(client.budget, barberTransactionId);

    await importBankRecords(client, record);

    expect(readQuestions(client)).toMatchObject([{ match: { name: 'Pine Florist' } }]);
  });

  it('is a possible match for its merchant’s charge with a tip', async () => {
    const client = createClientWithFlorist();

    await importBankRecords(client, { ...FLORIST, amount: '-24.00' });

    expect(readQuestions(client)).toMatchObject([{ amount: -2400, match: { amount: -2000 } }]);
  });

  it('does not take a record into one line of its split', async () => {
    const client = createClient();
    insertManualTransaction(client, 'Corner Market', {
      amount: -9000,
      children: [{ amount: -5000 }, { amount: -4000 }],
    });

    await importBankRecords(client, { amount: '-40.00' });

    expect(readAmounts(client)).toEqual([-9000, -4000]);
  });
});

describe('a tap or a message', () => {
  it('stays apart from a withdrawal of five days earlier', async () => {
    const client = createClient();
    importMessage(client, 'OAK BARBER');

    await importBankRecords(client, { amount: '-20.00', payeeName: 'ATM Withdrawal', date: '2027-01-10' });
    await approveAllPendingImports(client.budget);

    expect(readPayeeNames(client)).toEqual(['ATM Withdrawal', 'OAK BARBER']);
  });

  it('stays apart from an entered cheque without a payee', () => {
    const client = createClient();
    insertTransaction(client.budget, { amount: -2000 });

    logTap(client);

    expect(readAmounts(client)).toEqual([-2000, -2000]);
  });

  it('stays apart from the bank’s cheque without a payee', async () => {
    const client = createClient();
    logTap(client);

    await importBankRecords(client, { amount: '-20.00', payeeName: undefined });

    expect(readAmounts(client)).toEqual([-2000, -2000]);
  });

  it('is a possible match for the bank’s record under another name', async () => {
    const client = createClient();
    logTap(client);

    await importBankRecords(client, { amount: '-20.00', payeeName: 'SUMUP *J DOE' });

    expect(readQuestions(client)).toMatchObject([{ match: { name: 'Kiosk' } }]);
  });

  it('gets the question when it is pasted days after the bank’s copy', async () => {
    const client = createClient();
    await importBankRecords(client, { amount: '-20.00', date: '2027-01-12' });

    expect(importMessage(client, 'FUEL STOP')).toMatchObject({ status: 'queued', rejection: 'possibleMatch' });
  });

  it('matches the bank’s abbreviation of its merchant', async () => {
    const client = createClient();
    await importBankRecords(client, { amount: '-20.00', payeeName: 'AMZN Mktp US' });

    expect(importMessage(client, 'Amazon.com').status).toBe('matched');
  });

  it('is matched in order when a daily fare is booked two days late', async () => {
    const client = createClient();
    logTap(client, { invocationId: '1', date: '2027-01-11' });
    logTap(client, { invocationId: '2', date: '2027-01-13' });

    await importBankRecords(client, { amount: '-20.00', payeeName: 'Kiosk', date: '2027-01-13' });

    expect(readPayments(client).filter(({ isCleared }) => isCleared)).toMatchObject([{ date: '2027-01-11' }]);
  });
});

describe('an automatic schedule that the bank books a day early', () => {
  const DUE_TOMORROW = { amount: -4000, postsTransaction: true, recurrence: { start: '2027-01-16' } };

  async function advanceToDueDate({ budget }) {
    budget.clock.setToday('2027-01-16');
    await advanceSchedules(budget);
  }

  it.each([true, false])('is paid once, with automatic approval %s', async (isAutomatic) => {
    const client = createClient({ isAutomatic });
    const payeeId = insertPayee(client.budget, { name: 'Fuel Stop' });
    const scheduleId = insertSchedule(client.budget, { ...DUE_TOMORROW, payeeId });
    await importBankRecords(client, {});

    await advanceToDueDate(client);
    await approveAllPendingImports(client.budget);

    expect(readPayments(client)).toMatchObject([{ scheduleId, importedId: 'T1', isCleared: true }]);
  });

  it('is paid once when the question about a cryptic name is answered after the posting', async () => {
    const client = createClient();
    insertSchedule(client.budget, { ...DUE_TOMORROW, payeeId: insertPayee(client.budget, { name: 'Gym' }) });
    await importBankRecords(client, { payeeName: 'ACH DEBIT FITCO' });
    await advanceToDueDate(client);

    answerQuestion(client, confirmPossibleMatch);

    expect(readPayments(client)).toMatchObject([{ date: '2027-01-16', importedId: 'T1' }]);
  });

  it.each([
    ['sending', '-40.00'],
    ['receiving', '40.00'],
  ])('is one transfer when the %s account reports it', async (side, amount) => {
    const client = createClient();
    const savingsId = insertLinkedAccount(client.budget, { name: 'Savings', externalId: 'ACT-2' });
    const payeeId = getTransferPayeeId(client.budget, savingsId);
    insertSchedule(client.budget, { ...DUE_TOMORROW, accountId: client.accountId, payeeId });
    const accountId = { sending: client.accountId, receiving: savingsId }[side];
    await importBankRecords({ ...client, accountId }, { amount, payeeName: 'ONLINE TRANSFER' });

    await advanceToDueDate(client);

    expect(readAmounts(client)).toEqual([-4000, 4000]);
  });
});

describe('a posted estimate of 110.00', () => {
  async function createClientWithEstimate() {
    const client = createClient();
    const payeeId = insertPayee(client.budget, { name: 'City Power' });
    insertSchedule(client.budget, {
      payeeId,
      postsTransaction: true,
      amountCondition: { op: 'isapprox', value: -11000 },
    });
    await advanceSchedules(client.budget);
    return client;
  }

  it.each([true, false])('takes the amount of a record of 104.30 with booked %s', async (booked) => {
    const client = await createClientWithEstimate();

    await importBankRecords(client, { amount: '-104.30', payeeName: 'CITY POWER ACH', booked });

    expect(readAmounts(client)).toEqual([-10430]);
  });

  it.each([
    ['its payee’s charge outside the range', { amount: '-160.00', payeeName: 'CITY POWER ACH' }],
    ['another name inside the range', { amount: '-104.30', payeeName: 'ACH DEBIT UTIL' }],
  ])('is a possible match for %s', async (_name, record) => {
    const client = await createClientWithEstimate();

    await importBankRecords(client, record);

    expect(readQuestions(client)).toMatchObject([{ match: { amount: -11000 } }]);
  });
});

describe('a schedule of about 60.00 without a payee, and an import of 58.12', () => {
  async function createClientWithQuestion() {
    const client = createClient();
    const categoryId = insertCategory(client.budget);
    const scheduleId = insertSchedule(client.budget, {
      amountCondition: { op: 'isapprox', value: -6000 },
      categoryId,
    });
    await importBankRecords(client, { amount: '-58.12' });
    return { ...client, categoryId, scheduleId };
  }

  it('are a question', async () => {
    const client = await createClientWithQuestion();

    expect(readQuestions(client)).toMatchObject([{ amount: -5812, match: { kind: 'occurrence', amount: -6000 } }]);
  });

  it('stay apart after Keep Both', async () => {
    const client = await createClientWithQuestion();

    answerQuestion(client, rejectPossibleMatch);

    expect(readPayments(client)).toMatchObject([{ amount: -5812, categoryId: null, scheduleId: null }]);
    expect(readSchedule(client.budget, client.scheduleId).status).toBe('due');
  });

  it('are linked after Same Payment', async () => {
    const { categoryId, scheduleId, ...client } = await createClientWithQuestion();

    answerQuestion(client, confirmPossibleMatch);

    expect(readPayments(client)).toMatchObject([{ amount: -5812, categoryId, scheduleId }]);
  });
});
