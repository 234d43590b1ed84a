import { screen } from '@testing-library/react-native';
import { insertTransaction } from '../../../test/support/builders';
import { createImportBudget, readAmounts } from '../../../test/support/import-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { createCsv, createOfx, toBytes } from '../../../test/support/statement-files';

const PURCHASE = '2027-01-10,Corner Shop,-4.50';

/** Opens a file with `content` from the Checking account. */
async function renderImport(content, client = createImportBudget()) {
  const statementFileSource = {
    getByteCount: async () => content.length,
    readBytes: async () => toBytes(content),
    deleteCopies: async () => undefined,
  };
  await renderApp(client.budget, `/import-statement?uri=statement&accountId=${client.accountId}`, {
    statementFileSource,
  });
  return client;
}

describe('Import File', () => {
  it('lists a skipped row with its reason', async () => {
    await renderImport(createCsv(PURCHASE, 'Pending,Cafe,-3.00'));

    expect(await screen.findByText('Row 3: No date')).toBeOnTheScreen();
  });

  it('asks about the sign with a row of the file', async () => {
    const client = await renderImport(createCsv('2027-01-10,Corner Shop,36.33'));

    await screen.findByText('Was 36.33 at Corner Shop spent or received?');
    await pressButton('Spent');
    await pressButton('Import');

    await screen.findByText('Added 1 transaction');
    expect(readAmounts(client)).toEqual([-3633]);
  });

  it('can undo an import that was tapped twice', async () => {
    const client = await renderImport(createCsv(PURCHASE));
    await screen.findByText('0 matched, 1 new');

    await pressButtonTwice('Import');
    await pressButton('Undo');

    await screen.findByText('Undone');
    expect(readAmounts(client)).toEqual([]);
  });

  it('lets the user choose the amount column when none is detected', async () => {
    await renderImport(`Date,Text,Balance\n${PURCHASE}`);

    await pressButton('Set Columns by Hand');
    await pressButton(/^Amount/);
    await pressButton(/^Balance/);
    await pressButton('Save');

    expect(await screen.findByText('0 matched, 1 new')).toBeOnTheScreen();
  });

  it('opens Reconcile with the closing balance', async () => {
    await renderImport(createOfx({ balance: '-4.50' }));

    await pressButton('Import');
    await pressButton('Reconcile Checking');

    expect(await screen.findByText('The cleared balance matches your statement.')).toBeOnTheScreen();
  });

  it('says how much of the cleared balance is dated after the file', async () => {
    const client = createImportBudget();
    insertTransaction(client.budget, {
      accountId: client.accountId,
      date: '2027-01-15',
      amount: -2000,
      isCleared: true,
    });
    await renderImport(createOfx({ balance: '-4.50' }), client);

    await pressButton('Import');

    expect(await screen.findByText('Includes −20.00 dated later')).toBeOnTheScreen();
  });

  it('leads to a possible duplicate in Pending Imports', async () => {
    const client = createImportBudget();
    insertTransaction(client.budget, {
      accountId: client.accountId,
      date: '2027-01-10',
      amount: -450,
      importedPayee: 'Bakery',
    });
    await renderImport(createCsv(PURCHASE), client);

    await pressButton('Import');
    await pressButton('Review 1 possible duplicate');

    expect(await screen.findByRole('button', { name: 'Keep Both' })).toBeOnTheScreen();
  });

  it('says that a PDF cannot be imported', async () => {
    await renderImport('%PDF-1.7');

    expect(await screen.findByText(/^This is a PDF/)).toBeOnTheScreen();
  });
});
