import { IOS_18 } from './host/device';
import { isTabsHost, listTexts, listViews } from './host/view-queries';
import { DEVICE_MODELS, launchWithBudget } from './launch-app';

const listTabs = (app) => listViews(app.viewTree.root).find(isTabsHost).children;

function listMountedTabTitles(app) {
  return listTabs(app)
    .filter((tab) => listTexts(tab).length > 0)
    .map(({ props }) => props.title);
}

describe.each(DEVICE_MODELS)('the tabs on $name', (model) => {
  it('mount only the visited tabs', async () => {
    const app = await launchWithBudget(model);

    await app.selectTab('Accounts');

    expect(listMountedTabTitles(app)).toEqual(['Budget', 'Accounts']);
  });

  it('open a link into a tab that is not mounted', async () => {
    const app = await launchWithBudget(model);

    await app.openLink('budgetclient://reports/income');

    expect(app.listTexts()).toContain('Income minus spending in 1 month');
  });

  it('go back to the first screen of a tab that a link has opened for the first time', async () => {
    const app = await launchWithBudget(model);
    await app.openLink('budgetclient://reports/income');

    await app.goBack();

    expect(app.listTexts()).toContain('Reports');
  });
});

describe('the tab bar on iOS 18', () => {
  it('keeps its background at a scroll edge', async () => {
    const tabs = listTabs(await launchWithBudget(IOS_18));

    const colors = tabs.map(({ props }) => props.scrollEdgeAppearance.tabBarBackgroundColor);

    expect(new Set(colors)).toEqual(new Set([0xffffffff]));
  });
});
