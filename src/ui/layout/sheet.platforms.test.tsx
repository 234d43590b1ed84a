import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { insertIncome } from '../../../test/support/template-builders';
import { getBudgetMonth } from '../../core/domain/budget/get-budget-month';

describe('a sheet', () => {
  async function typeHoldAmount(keys) {
    const { budget } = createBudgetWithCurrency();
    insertIncome(budget, { '2027-01-01': 10_000 });
    const { services } = await renderApp(budget, '/month-summary');
    await pressButton('Hold for February');
    await pressKeys(keys);
    return { budget, confirmAction: services.controls.confirmAction };
  }

  it('submits an amount once for a double tap on Done', async () => {
    const { budget } = await typeHoldAmount('3');

    await pressButtonTwice('Done');

    expect(getBudgetMonth(budget.database, '2027-01', '2027-01').envelope.heldForNextMonth).toBe(300);
  });

  it('selects an option once for a double tap', async () => {
    const { budget } = createBudgetWithCurrency();
    await renderApp(budget, '/currency');
    await pressButton(/^First Day of Week/);
    const runTransaction = jest.spyOn(budget.database, 'runTransaction');

    await pressButtonTwice('Monday');

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards a typed amount', async () => {
    const { confirmAction } = await typeHoldAmount('3');

    await pressButton('Cancel');

    expect(confirmAction).toHaveBeenCalledWith({
      title: 'Discard changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
  });

  it('keeps a typed amount when the user declines to discard it', async () => {
    const { confirmAction } = await typeHoldAmount('3');
    confirmAction.mockResolvedValue(false);

    await pressButton('Cancel');

    expect(screen.getByText('$3.00')).toBeOnTheScreen();
  });

  it('opens without the keyboard of the field that had the focus', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/edit-account');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(/^Starting Balance/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('is presented again after the screen of a link has covered it', async () => {
    await typeHoldAmount('3');
    const coveredText = screen.getByText('$3.00');
    await act(() => router.navigate('/edit-tag'));

    await act(() => router.back());
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(coveredText).not.toBeOnTheScreen();
    expect(screen.getByText('$3.00')).toBeOnTheScreen();
  });
});
