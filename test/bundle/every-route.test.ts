import { globSync } from 'node:fs';
import { HIDE_BALANCES } from '../../src/core/storage/settings/display-settings';
import { createFullBudget } from '../support/create-full-budget';
import { ANDROID, IOS_18, IOS_26 } from './host/device';
import { storeSetting } from './host/install-budget';
import { listTexts, listVisibleViews } from './host/view-queries';
import { createTestDevice, launchSharedApp } from './launch-app';
import { findInaccessibleControls, findShownAmounts, listHeaders, listScreens } from './view-checks';

/** The last segment of the route to which each of these files redirects. */
const REDIRECTS = { '(budget)/expo-sharing.tsx': 'paste-message' };

// The root index has no link, and each launch renders it.
const ROUTES = globSync('**/*.tsx', { cwd: 'src/app' })
  .filter((filePath) => filePath !== 'index.tsx' && !/(^|\/)[_+]/.test(filePath))
  .sort()
  .map((filePath) => ({
    /** Such as `accounts/[accountId]`. */
    path: filePath.replace(/\([\w-]+\)\/|(\/?index)?\.tsx$/g, ''),
    screenName: REDIRECTS[filePath] ?? filePath.replace(/^.*\/|\.tsx$/g, ''),
  }));

/** Returns a link to `routePath` with all of `parameters`, so that the route finds the row that it shows. */
function createLink(routePath, parameters) {
  const pathname = routePath.replace(/\[(\w+)]/g, (_segment, name) => parameters[name]);
  const queryEntries = Object.entries(parameters).filter(([name]) => !routePath.includes(`[${name}]`));
  return `budgetclient://${pathname}?${new URLSearchParams(queryEntries)}`;
}

// Each route is rendered once for each device, and all of its tests read those views.
describe.each([
  { ...IOS_26, areBalancesHidden: false },
  { ...IOS_18, areBalancesHidden: true },
  { ...ANDROID, areBalancesHidden: true },
])('on $name', ({ areBalancesHidden, ...model }) => {
  let app, parameters;

  beforeAll(async () => {
    const { budget, routeParameters } = createFullBudget();
    const device = createTestDevice(model, budget);
    storeSetting(device, HIDE_BALANCES, areBalancesHidden);
    parameters = { ...routeParameters, page: 'tags' };
    app = await launchSharedApp(device);
  });

  afterAll(() => app.terminate());

  describe.each(ROUTES)('the link to /$path', ({ path, screenName }) => {
    let root;

    beforeAll(async () => {
      await app.openLink(createLink(path, parameters));
      ({ root } = app.viewTree);
    });

    afterAll(() => app.goBackToRoot());

    it('shows its screen', () => {
      const screen = listScreens(root).at(-1);

      expect(screen.props.screenId).toContain(screenName);
      expect(listTexts(screen)).not.toEqual([]);
    });

    it('has no translucent header, under which content would start', () => {
      expect(listHeaders(root).map(({ props }) => props.translucent)).toEqual([false]);
    });

    it('has a name and a role for each control', () => {
      expect(findInaccessibleControls(root)).toEqual([]);
    });

    if (model.platform === 'ios') {
      it('draws no empty menu section as a blank item', () => {
        const menuItems = listVisibleViews(root).filter(({ name }) => name.endsWith('ExpoUI_Button'));

        expect(menuItems.map(({ props }) => props.label)).not.toContain('');
      });

      it('leaves horizontal drags to its content', () => {
        expect(
          listScreens(root)
            .filter(({ props }) => props.fullScreenSwipeEnabled !== 'false')
            .map(({ props }) => props.screenId),
        ).toEqual([]);
      });
    }

    if (areBalancesHidden) {
      it('shows no amount with Hide Balances', () => {
        expect(findShownAmounts(root)).toEqual([]);
      });
    }
  });
});
