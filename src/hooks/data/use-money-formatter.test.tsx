import { act, screen } from '@testing-library/react-native';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { createFullBudget } from '../../../test/support/create-full-budget';
import { createKeyValueStore } from '../../../test/support/create-key-value-store';
import { findShownAmounts } from '../../../test/support/find-shown-amounts';
import { pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';

// test/bundle/every-route.test.ts checks the first state of every route.
describe('Hide Balances', () => {
  /** Every route gets every parameter, so that it finds the row that it shows. */
  async function renderRoute(routePath, { areBalancesHidden }) {
    const { budget, routeParameters } = createFullBudget();
    const keyValueStore = createKeyValueStore([HIDE_BALANCES, areBalancesHidden]);
    await renderApp(budget, `${routePath}?${new URLSearchParams(routeParameters)}`, { keyValueStore });
    // Lets the queries that scan transactions finish.
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  it.each([
    ['/budget', /^Buffer/],
    ['/edit-rule', /^notes contains/],
    ['/edit-transaction', /^Category/],
    ['/edit-funding', /^Amount/],
  ])('shows no amount on %s after a press on %s', async (routePath, buttonName) => {
    await renderRoute(routePath, { areBalancesHidden: true });

    await pressButton(buttonName);

    expect(findShownAmounts(screen.toJSON())).toEqual([]);
  });

  it('shows no amount in the lines that money moves added to the month note', async () => {
    await renderRoute('/budget', { areBalancesHidden: true });

    await selectMenuItem('Budget actions', 'Month Note');

    expect(findShownAmounts(screen.toJSON())).toEqual([]);
  });

  it('reads a prefilled keypad field as "amount hidden"', async () => {
    await renderRoute('/edit-transaction', { areBalancesHidden: true });

    expect(screen.getByLabelText('amount hidden')).toHaveTextContent('•••');
  });

  it('shows amounts while it is off', async () => {
    await renderRoute('/tags', { areBalancesHidden: false });

    expect(findShownAmounts(screen.toJSON())).not.toEqual([]);
  });
});
