import {
  getTransferPayeeId,
  insertAccount,
  insertTransaction,
  insertTransfer,
} from '../../../../test/support/builders';
import { insertSchedule, listPostedTransactions } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { getTransaction } from '../transactions/transaction-queries';

let budget, scheduleId;
beforeEach(() => {
  budget = createTestBudget();
  scheduleId = insertSchedule(budget);
});

/** Writes the column directly, because another client can link any of a payment's rows. */
function linkRows(...ids) {
  const rows = ids.map((id) => ({ id, schedule: scheduleId }));
  runCommand(budget, (change) => change.writeRows('transactions', rows));
}

function insertSplitWithTransfer() {
  const payeeId = getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings' }));
  const children = [{ amount: -600, payeeId }, { amount: -400 }];
  return getTransaction(budget.database, insertTransaction(budget, { amount: -1000, children }));
}

describe('listLinkedTransactions', () => {
  it.each([5000, 0])('lists a transfer of %i once when both sides are linked', (amount) => {
    insertTransfer(budget, { amount, scheduleId });

    expect(listPostedTransactions(budget, scheduleId)).toHaveLength(1);
  });

  it('lists the inflow of a transfer when only that side is linked', () => {
    linkRows(insertTransfer(budget, { amount: 5000 }).counterpartId);

    expect(listPostedTransactions(budget, scheduleId)).toMatchObject([{ amount: 5000 }]);
  });

  it('lists only the parent when every row of a split is linked', () => {
    const { id, children } = insertSplitWithTransfer();
    linkRows(id, children[0].id, children[0].transferId, children[1].id);

    expect(listPostedTransactions(budget, scheduleId)).toMatchObject([{ amount: -1000 }]);
  });

  it('lists a split line when only that line is linked', () => {
    linkRows(insertSplitWithTransfer().children[1].id);

    expect(listPostedTransactions(budget, scheduleId)).toMatchObject([{ amount: -400 }]);
  });
});
