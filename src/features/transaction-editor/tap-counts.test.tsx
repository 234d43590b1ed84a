import { screen, userEvent } from '@testing-library/react-native';
import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  readAccount,
} from '../../../test/support/builders';
import { readDebtBalances } from '../../../test/support/debt-builders';
import { pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { createBudgetFixture, readTransactions } from '../../../test/support/transaction-builders';

/** Runs `runFlow`, and returns the number of elements that it pressed. Typing a digit is not counted. */
async function countTaps(runFlow) {
  const pressElement = userEvent.press;
  let tapCount = 0;
  const pressSpy = jest.spyOn(userEvent, 'press').mockImplementation((element) => {
    tapCount += /^\d$/.test(element.props.accessibilityLabel) ? 0 : 1;
    return pressElement(element);
  });
  await runFlow().finally(() => pressSpy.mockRestore());
  return tapCount;
}

describe('from the Budget tab', () => {
  it('a repeat purchase takes 3 taps', async () => {
    const { budget, payeeId, categoryId } = createBudgetFixture();
    await renderApp(budget, '/budget');

    const tapCount = await countTaps(async () => {
      await pressButton('Add Transaction');
      await pressKeys('7');
      await pressButton('Corner Market');
      await pressButton('Save');
    });

    expect(tapCount).toBe(3);
    expect(readTransactions(budget).at(-1)).toMatchObject({ amount: -700, payeeId, categoryId });
  });

  it.each([
    ['half', '', /^Half/, 450],
    ['all', '', /^All ·/, 900],
    ['2.00', '2', 'Done', 200],
  ])('marking %s of a repeat purchase as owed takes 3 more taps', async (_title, keys, buttonName, expectedBalance) => {
    const { budget } = createBudgetFixture();
    insertPayee(budget, { name: 'Sam' });
    await renderApp(budget, '/budget');

    const tapCount = await countTaps(async () => {
      await pressButton('Add Transaction');
      await pressKeys('9');
      await pressButton('Corner Market');
      await pressButton('Owed to Me');
      await pressButton('Sam');
      await pressKeys(keys);
      await pressButton(buttonName);
      await pressButton('Save');
    });

    expect(tapCount).toBe(6);
    expect(readDebtBalances(budget)).toEqual({ Sam: expectedBalance });
  });

  it('a transfer takes 4 taps', async () => {
    const { budget } = createBudgetFixture();
    const savingsId = insertAccount(budget, { name: 'Savings' });
    await renderApp(budget, '/budget');

    const tapCount = await countTaps(async () => {
      await pressButton('Add Transaction');
      await pressKeys('7');
      await pressButton(/^Payee/);
      await pressButton('Savings');
      await pressButton('Save');
    });

    expect(tapCount).toBe(4);
    expect(readAccount(budget, savingsId).balance).toBe(700);
  });

  it('a two-way split takes 7 taps', async () => {
    const { budget, categoryId } = createBudgetFixture();
    const giftsId = insertCategory(budget, { name: 'Gifts' });
    await renderApp(budget, '/budget');

    const tapCount = await countTaps(async () => {
      await pressButton('Add Transaction');
      await pressKeys('9');
      await pressButton('Corner Market');
      await pressButton('Split');
      await pressKeys('5');
      await pressButton(/Use Remainder/);
      await pressButton(/^Line 2 category/);
      await pressButton(/^Gifts/);
      await pressButton('Save');
    });

    expect(tapCount).toBe(7);
    expect(readTransactions(budget).at(-1).children).toMatchObject([
      { amount: -500, categoryId },
      { amount: -400, categoryId: giftsId },
    ]);
  });

  it('categorizing ten imports takes 11 taps', async () => {
    const { budget, payeeId, categoryId } = createBudgetFixture();
    [...'0123456789'].forEach((importedId) => insertTransaction(budget, { payeeId, importedId, amount: -100 }));
    await renderApp(budget, '/budget');

    const tapCount = await countTaps(async () => {
      await pressButton(/10 uncategorized/);
      while (screen.queryByText('All caught up') === null) {
        await pressButton('Groceries');
      }
    });

    expect(tapCount).toBe(11);
    expect(readTransactions(budget).filter((row) => row.importedId && row.categoryId === categoryId)).toHaveLength(10);
  });
});
