import { globSync } from 'node:fs';
import { LOCAL_BUDGETS } from '../../src/core/runtime/local-budgets/local-budgets';
import { HIDE_BALANCES } from '../../src/core/storage/settings/display-settings';
import { createFullBudget } from '../support/create-full-budget';
import { ANDROID, IOS_18, IOS_26 } from './host/device';
import { LOCAL_BUDGET, storeSetting } from './host/install-budget';
import { listTexts, listVisibleViews } from './host/view-queries';
import { countRequests, createTestDevice, launchSharedApp } from './launch-app';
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
  { ...IOS_18, areBalancesHidden: true, isLocalOnly: true },
  { ...ANDROID, areBalancesHidden: true },
])('on $name', ({ areBalancesHidden, isLocalOnly = false, ...model }) => {
  let app, parameters;

  beforeAll(async () => {
    const { budget, routeParameters } = createFullBudget();
    const device = createTestDevice(model, budget);
    storeSetting(device, HIDE_BALANCES, areBalancesHidden);
    if (isLocalOnly) {
      storeSetting(device, LOCAL_BUDGETS, [{ ...LOCAL_BUDGET, origin: 'local' }]);
    }
    parameters = { ...routeParameters, page: 'tags' };
    app = await launchSharedApp(device);
  });

  afterAll(() => app.terminate());

  describe.each(ROUTES)('the link to /$path', ({ path, screenName }) => {
    let root, requestCount;

    beforeAll(async () => {
      const previousRequestCount = countRequests(app);
      await app.openLink(createLink(path, parameters));
      ({ root } = app.viewTree);
      requestCount = countRequests(app) - previousRequestCount;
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

    // The phone is also signed in to a server, whose budgets that list shows.
    if (isLocalOnly && path !== 'budgets') {
      it('makes no request for a local-only budget', () => {
        expect(requestCount).toBe(0);
      });

      it('shows no sync issue for a local-only budget', () => {
        expect(listTexts(root).join('\n')).not.toMatch(/Offline|Not [sS]yncing|Can’t reach|Sign in again|[uU]nsent/);
      });
    }

    if (areBalancesHidden) {
      it('shows no amount with Hide Balances', () => {
        expect(findShownAmounts(root)).toEqual([]);
      });
    }
  });
});
