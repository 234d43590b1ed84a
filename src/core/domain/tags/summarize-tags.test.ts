import { insertTransaction } from '../../../../test/support/builders';
import { insertTag } from '../../../../test/support/insert-tag';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { deleteTransaction } from '../transactions/delete-transaction';
import { listTags } from './list-tags';
import { previewTagEdits } from './pending-tag-edits';
import { scanTags, summarizeTags } from './summarize-tags';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

async function readSummaries(pendingEdits = []) {
  const tags = previewTagEdits(listTags(budget.database), pendingEdits);
  return summarizeTags(tags, await scanTags(budget.database), pendingEdits);
}

describe('summarizeTags', () => {
  it('sums outflows and refunds', async () => {
    insertTransaction(budget, { amount: -3000, notes: 'Hotel #trip' });
    insertTransaction(budget, { amount: 500, notes: '#trip refund' });

    expect(await readSummaries()).toMatchObject([{ name: 'trip', total: -2500, transactionCount: 2 }]);
  });

  it('lists an unused tag with a total of 0', async () => {
    insertTag(budget, { name: 'trip' });

    expect(await readSummaries()).toMatchObject([{ name: 'trip', total: 0, isOnlyInNotes: false }]);
  });

  it('counts a split once when its parent and a line have the tag', async () => {
    const children = [{ amount: -5000, notes: '#trip' }, { amount: -4000 }];
    insertTransaction(budget, { amount: -9000, notes: '#trip', children });

    expect(await readSummaries()).toMatchObject([{ total: -9000 }]);
  });

  it('counts only the tagged line of a split', async () => {
    insertTransaction(budget, { amount: -9000, children: [{ amount: -5000, notes: '#trip' }, { amount: -4000 }] });

    expect(await readSummaries()).toMatchObject([{ total: -5000 }]);
  });

  it('ignores a deleted transaction', async () => {
    const transactionId = insertTransaction(budget, { notes: '#trip' });
    runCommand(budget, (change) => deleteTransaction(change, transactionId));

    expect(await readSummaries()).toEqual([]);
  });

  it('omits a deleted tag that notes still contain', async () => {
    insertTransaction(budget, { notes: '#trip' });
    insertTag(budget, { name: 'trip', isDeleted: true });

    expect(await readSummaries()).toEqual([]);
  });

  it('lists a deleted tag that is used again, with its earlier transactions', async () => {
    insertTransaction(budget, { amount: -100, notes: '#trip' });
    insertTag(budget, { name: 'trip', isDeleted: true });
    insertTransaction(budget, { amount: -200, notes: 'Hotel #trip' });

    expect(await readSummaries()).toMatchObject([{ name: 'trip', total: -300 }]);
  });

  it('has the total of a deleted tag whose new creation is pending', async () => {
    insertTag(budget, { name: 'trip', isDeleted: true });
    insertTransaction(budget, { amount: -700, notes: '#trip' });

    expect(await readSummaries([{ previousName: 'trip', name: 'trip' }])).toMatchObject([{ total: -700 }]);
  });

  it('moves the total to the new name while a rename is pending', async () => {
    insertTransaction(budget, { amount: -700, notes: '#job #work' });

    const summaries = await readSummaries([{ previousName: 'work', name: 'job' }]);

    expect(summaries).toMatchObject([{ name: 'job', nameInNotes: 'work', total: -700 }]);
  });
});
