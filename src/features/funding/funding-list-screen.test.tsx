import { screen } from '@testing-library/react-native';
import { createBudgetWithFunding } from '../../../test/support/create-budget-with-funding';
import { pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { runDueFunding } from '../../core/planning/funding/run-funding';

describe('FundingListScreen', () => {
  it('shows what Run Now moved', async () => {
    await renderApp(createBudgetWithFunding({ amount: 4000, runDay: 31 }), '/funding');

    await pressButton('Run Now');

    expect(await screen.findByText('Funding moved 40.00 in January, from Buffer to Gifts.')).toBeOnTheScreen();
    expect(screen.getByText('Moved 40.00 in January · Next run Feb 28')).toBeOnTheScreen();
  });
});

describe('funding on the Budget tab', () => {
  it('shows what a scheduled run moved on the Budget tab', async () => {
    const budget = createBudgetWithFunding({ amount: 4000, runDay: 31 });
    budget.clock.setToday('2027-01-31');
    runDueFunding(budget);

    await renderApp(budget, '/budget');

    expect(await screen.findByText('Funding moved 40.00 in January, from Buffer to Gifts.')).toBeOnTheScreen();
  });

  it('shows a toast when a run from the Budget tab moves 0', async () => {
    await renderApp(createBudgetWithFunding({ sourceBalance: 0 }), '/budget');

    await selectMenuItem('Budget actions', 'Run Funding Now');

    expect(await screen.findByText(/^Nothing to move/)).toBeOnTheScreen();
  });
});
