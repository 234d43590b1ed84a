import { insertCategory } from '../../../test/support/builders';
import { pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createDiningBudget } from '../../../test/support/start-test-client';
import { t } from '../../../test/support/test-translator';
import { buildWidgetContents } from '../../core/integrations/widgets/build-widget-contents';
import { WIDGET_CATEGORY_IDS } from '../../core/integrations/widgets/widget-items';

let budget;
let categoryId;

beforeEach(() => {
  ({ budget, categoryId } = createDiningBudget());
});

describe('Widgets', () => {
  const listWidgetLabels = () => buildWidgetContents(t, budget, false).CategoryBalances.rows.map(({ label }) => label);

  beforeEach(() => {
    insertCategory(budget, { name: 'Fuel' });
  });

  it('adds a category', async () => {
    budget.settings.setValue(WIDGET_CATEGORY_IDS, [categoryId]);
    await renderApp(budget, '/widgets');

    await pressButton('Add Category');
    await pressButton(/^Fuel/);

    expect(listWidgetLabels()).toEqual(['Dining', 'Fuel']);
  });

  it.each([
    ['Move to Top', ['Fuel', 'Dining']],
    ['Remove from Widget', ['Dining']],
  ])('applies %s', async (itemTitle, expectedLabels) => {
    await renderApp(budget, '/widgets');

    await selectMenuItem('Options for Fuel', itemTitle);

    expect(listWidgetLabels()).toEqual(expectedLabels);
  });
});
