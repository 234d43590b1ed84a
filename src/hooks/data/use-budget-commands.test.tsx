import { AccessibilityInfo } from 'react-native';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';
import { ERROR_LOG } from '../../core/runtime/logging/error-log';

async function selectCurrency(searchText, optionName) {
  await pressButton(/^Currency/);
  await fillField('Search', searchText);
  await pressButton(optionName);
}

describe('runUndoableCommand', () => {
  it('logs a commit that failed', async () => {
    const { budget } = createBudgetWithCurrency();
    const { runtime } = await renderApp(budget, '/currency');
    jest.spyOn(budget.database, 'runTransaction').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await selectCurrency('euro', /Euro/);

    expect(runtime.diagnostics.getValue(ERROR_LOG)).toMatchObject([{ source: 'Edit', code: 'diskFull' }]);
  });

  it('runs Undo once for a double tap', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/currency');
    await selectCurrency('euro', /Euro/);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButtonTwice('Undo');

    expect(announce.mock.calls).toEqual([['Undone']]);
  });
});
