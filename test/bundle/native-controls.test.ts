import { COLORS } from '../../src/ui/theme/theme';
import { ANDROID, IOS_26 } from './host/device';
import { getAccessibleName, isVisibleModal, listViews, listVisibleViews } from './host/view-queries';
import { DEVICE_MODELS, launchWithBudget } from './launch-app';

const openNewTransaction = (model) => launchWithBudget(model, { url: 'budgetclient://add-transaction' });
const findView = (app, nameSuffix) => listVisibleViews(app.viewTree.root).find(({ name }) => name.endsWith(nameSuffix));

/** Android receives a color as a signed 32-bit ARGB value. */
const toHexColor = (argb) => `#${(argb & 0xffffff).toString(16).toUpperCase()}`;

describe.each(DEVICE_MODELS)('on $name', (model) => {
  it('runs the selected action of a submenu', async () => {
    const app = await launchWithBudget(model);
    await app.press('Budget actions');
    await app.selectMenuItem('View Options');

    await app.selectMenuItem('Show Income Group');

    expect(app.listTexts()).not.toContain('Income');
  });

  it('runs an action that the user confirms in an alert', async () => {
    const app = await launchWithBudget(model);
    await app.press('Budget actions');
    await app.selectMenuItem('Switch to Tracking Budget');

    await app.answerAlert('Switch');

    expect(app.listTexts()).toContain('Switched to Tracking Budget');
  });

  it('asks before the back gesture discards the input of a form', async () => {
    const app = await openNewTransaction(model);
    await app.press('7');
    await app.goBack();

    await app.answerAlert('Cancel');

    expect(app.listTexts()).toContain('New Transaction');
  });

  it('ignores the second tap of a double tap', async () => {
    const app = await launchWithBudget(model);
    await app.press('Add Transaction', { durationMs: 100 });

    await app.press('Cancel');

    expect(app.listTexts()).toContain('New Transaction');
  });
});

describe('on iOS', () => {
  it('keeps the date picker open after a change', async () => {
    const app = await openNewTransaction(IOS_26);
    await app.press(/^Date/);

    await app.sendEvent(findView(app, 'DatePickerView'), 'DateChange', {
      date: new Date('2027-01-14T12:00').getTime(),
    });

    expect(app.listTexts()).toContain('Yesterday');
    expect(findView(app, 'DatePickerView')).toBeDefined();
  });
});

describe('on Android', () => {
  it('closes the date dialog with the day that it reports in UTC', async () => {
    const app = await openNewTransaction(ANDROID);
    await app.press(/^Date/);

    await app.sendEvent(findView(app, 'DatePickerDialogView'), 'DateSelected', { date: Date.parse('2027-01-14') });

    expect(app.listTexts()).toContain('Yesterday');
    expect(findView(app, 'DatePickerDialogView')).toBeUndefined();
  });

  it('focuses a field in a modal by a command, because `autoFocus` there shows no keyboard', async () => {
    const app = await openNewTransaction(ANDROID);

    await app.press(/^Payee/);

    const field = findView(app, 'AndroidTextInput');
    const commands = app.host.listCalls('UIManager.dispatchCommand').map(([view, command]) => [view.tag, command]);
    expect(field.props.autoFocus).toBe(false);
    expect(commands).toContainEqual([field.tag, 'focus']);
  });

  it('renders the month picker outside the header', async () => {
    const app = await launchWithBudget(ANDROID);

    await app.press(/choose month$/);

    const headers = listViews(app.viewTree.root).filter(({ name }) => name === 'RNSScreenStackHeaderConfig');
    expect(findView(app, 'ModalHostView')).toBeDefined();
    expect(headers.flatMap(listViews).some(isVisibleModal)).toBe(false);
  });

  it('mounts no Compose view for a closed menu', async () => {
    const app = await launchWithBudget(ANDROID);

    const viewNames = listViews(app.viewTree.root).map(({ name }) => name);

    expect(viewNames.filter((name) => name.includes('ExpoUI'))).toEqual([]);
  });

  it('mounts an icon with its glyph', async () => {
    const app = await launchWithBudget(ANDROID);
    const commitViews = jest.spyOn(app.viewTree, 'commitViews');

    await app.press('Add Transaction');

    const committedViews = commitViews.mock.calls.flatMap(([views]) => views.flatMap(listViews));
    const firstBackspaceKey = committedViews.find(({ props }) => props.accessibilityLabel === 'Backspace');
    expect(listViews(firstBackspaceKey).map(({ props }) => props.text)).toContain('backspace');
  });

  it('loads the icon font once', async () => {
    const app = await launchWithBudget(ANDROID);

    await app.selectTab('More');

    expect(app.host.listCalls('ExpoFontLoader.loadAsync')).toHaveLength(1);
  });

  it.each(['budget', 'accounts', 'schedules'])('gives pull-to-refresh in /%s the accent color', async (path) => {
    const app = await launchWithBudget(ANDROID, { url: `budgetclient://${path}` });

    const { props } = listVisibleViews(app.viewTree.root).find(({ name }) => name === 'AndroidSwipeRefreshLayout');

    expect([...props.colors].map(toHexColor)).toEqual([COLORS.light.accent]);
  });

  it('passes the live region of a text to the native view', async () => {
    const app = await launchWithBudget(ANDROID);

    const banner = listViews(app.viewTree.root).find(
      (view) => view.name === 'RCTText' && getAccessibleName(view).startsWith('Offline'),
    );

    expect(banner.props.accessibilityLiveRegion).toBe('polite');
  });
});
