import { act, render, screen } from '@testing-library/react-native';
import { globSync } from 'node:fs';
import { Pressable, Switch, View } from 'react-native';
import { HIDE_BALANCES } from '../../src/core/settings/display-settings';
import { createFullBudget } from '../support/create-full-budget';
import { createKeyValueStore } from '../support/create-key-value-store';
import { findInaccessibleControls } from '../support/find-inaccessible-controls';
import { findShownAmounts } from '../support/find-shown-amounts';
import { pressButton, renderApp } from '../support/render-app';

describe('Hide Balances', () => {
  /** These only redirect to, or render, another route. */
  const ALIAS_PATHS = ['/', '/expo-sharing', '/more/[page]'];
  /** Such as `/accounts/[accountId]`. */
  const ROUTE_PATHS = globSync('**/*.tsx', { cwd: 'src/app' })
    .filter((filePath) => !/(^|\/)[_+]/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\([\w-]+\)\/|(\/?index)?\.tsx$/g, '')}`)
    .filter((routePath) => !ALIAS_PATHS.includes(routePath))
    .sort();

  /** Every route gets every parameter, so that it finds the row that it shows. */
  async function renderRoute(routePath, { areBalancesHidden }) {
    const { budget, routeParameters } = createFullBudget();
    const pathname = routePath.replace(/\[(\w+)]/g, (_segment, name) => routeParameters[name]);
    const queryEntries = Object.entries(routeParameters).filter(([name]) => !routePath.includes(`[${name}]`));
    const keyValueStore = createKeyValueStore([HIDE_BALANCES, areBalancesHidden]);
    await renderApp(budget, `${pathname}?${new URLSearchParams(queryEntries)}`, { keyValueStore });
    // Lets the queries that scan transactions finish.
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  // Rendering every route is slow, so the accessibility check shares each render.
  it.each(ROUTE_PATHS)('leaves no amount and no inaccessible control on %s', async (routePath) => {
    await renderRoute(routePath, { areBalancesHidden: true });

    const tree = screen.toJSON();
    expect(screen.queryByText('This screen ran into a problem')).toBeNull();
    expect(findShownAmounts(tree)).toEqual([]);
    expect(findInaccessibleControls(tree)).toEqual([]);
  });

  it.each([
    ['/budget', /^Buffer/],
    ['/edit-transaction', /^Category/],

    ['/edit-funding', /^Amount/],
  ])('leaves no amount in what %s opens with the button %s', async (routePath, buttonName) => {
    await renderRoute(routePath, { areBalancesHidden: true });

    await pressButton(buttonName);

    expect(findShownAmounts(screen.toJSON())).toEqual([]);
  });

  it('reads a prefilled keypad field as "amount hidden"', async () => {
    await renderRoute('/edit-transaction', { areBalancesHidden: true });

    expect(screen.getByLabelText('amount hidden')).toHaveTextContent('•••');
  });

  it('is what hides the amounts of these routes', async () => {
    await renderRoute('/tags', { areBalancesHidden: false });

    expect(findShownAmounts(screen.toJSON())).toContainEqual(expect.stringContaining('735.19'));
  });
});

describe('findInaccessibleControls', () => {
  it.each([
    ['no label', <Pressable key="label" role="button" />],
    ['no role', <Pressable key="role" aria-label="Save" />],
    [
      'accessible ancestor',
      <View key="ancestor" accessible>
        <Switch aria-label="Cleared" />
      </View>,
    ],
  ])('reports %s', async (problem, element) => {
    await render(element);

    expect(findInaccessibleControls(screen.toJSON())).toEqual([expect.stringContaining(problem)]);
  });
});
