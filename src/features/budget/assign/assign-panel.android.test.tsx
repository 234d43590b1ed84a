import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { readCategoryMonth } from '../../../../test/support/builders';
import { queryButton, renderBudget } from '../../../../test/support/create-budget-with-overspending';
import { pressButton, pressKeys } from '../../../../test/support/render-app';

describe('the back button', () => {
  it('saves the typed amount', async () => {
    const { budget, groceriesId } = await renderBudget();
    await pressButton(/^Groceries/);
    await pressKeys('7');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(readCategoryMonth(budget, groceriesId).budgeted).toBe(700);
  });

  it('closes the keypad', async () => {
    await renderBudget();
    await pressButton(/^Groceries/);
    await pressKeys('7');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(queryButton('Done')).toBeNull();
  });
});
