import { ANDROID } from './host/device';
import { selectInstalledRows } from './host/install-budget';
import { isTabsHost, listViews } from './host/view-queries';
import { DEVICE_MODELS, launchWithBudget } from './launch-app';

const TRANSACTION_LINK = 'budgetclient://add-transaction?amount=4.50&payee=A%26B&notes=%23work%20100%2541';
const LINKED_TRANSACTION = { amount: -450, payee: 'A&B', notes: '#work 100%41' };
const OPENID_CALLBACK_LINK = 'actualbudget://localhost/budgetclient/nonce/openid-cb?token=abc';

const countViews = (app, isMatch) => listViews(app.viewTree.root).filter(isMatch).length;

async function saveAndListTransactions(app) {
  await app.press('Save');
  return selectInstalledRows(
    app.device,
    'SELECT amount, name AS payee, notes FROM transactions LEFT JOIN payees ON payees.id = description',
  );
}

async function openFormWithInput(model) {
  const app = await launchWithBudget(model, { url: TRANSACTION_LINK });
  await app.fillField(/^Notes/, 'Bread');
  return app;
}

function tapNotification(app, path) {
  const notification = { request: { content: { data: { path } } } };
  app.host.emitExpoEvent('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', { notification });
  return app.advanceTime();
}

describe.each(DEVICE_MODELS)('on $name', (model) => {
  describe('a transaction link', () => {
    it('keeps encoded characters when it launches the app', async () => {
      const app = await launchWithBudget(model, { url: TRANSACTION_LINK });

      expect(await saveAndListTransactions(app)).toEqual([LINKED_TRANSACTION]);
    });

    it('keeps encoded characters while the app runs', async () => {
      const app = await launchWithBudget(model);

      await app.openLink(TRANSACTION_LINK);

      expect(await saveAndListTransactions(app)).toEqual([LINKED_TRANSACTION]);
    });

    it('names a parameter that it cannot use', async () => {
      const app = await launchWithBudget(model, { url: 'budgetclient://add-transaction?amout=4.50' });

      expect(app.listTexts()).toContain('Couldn’t use these from the link: “amout”.');
    });

    it('fills an untouched form', async () => {
      const app = await launchWithBudget(model);
      await app.press('Add Transaction');

      await app.openLink(TRANSACTION_LINK);

      expect(await saveAndListTransactions(app)).toEqual([LINKED_TRANSACTION]);
    });

    it.each([
      ['Replace', -450],
      ['Cancel', -700],
    ])('asks before it replaces input, and after %s saves %i', async (answer, amount) => {
      const app = await launchWithBudget(model, { url: 'budgetclient://add-transaction' });
      await app.press('7');
      await app.openLink(TRANSACTION_LINK);

      await app.answerAlert(answer);

      expect(await saveAndListTransactions(app)).toMatchObject([{ amount }]);
    });

    it('closes an overlay that would cover its form', async () => {
      const app = await launchWithBudget(model);
      await app.press(/choose month$/);

      await app.openLink(TRANSACTION_LINK);

      expect(countViews(app, ({ props }) => props.text === 'This Month')).toBe(0);
    });
  });

  describe('a form with input', () => {
    it.each(['budgetclient://add-transaction', 'budgetclient://'])(
      'keeps it after %s, without a question',
      async (url) => {
        const app = await openFormWithInput(model);

        await app.openLink(url);

        expect(app.openAlerts).toEqual([]);
        expect(app.getControl(/^Notes/, 'textbox').props.text).toBe('Bread');
      },
    );

    it('keeps it under the page of a link, which has Cancel', async () => {
      const app = await openFormWithInput(model);
      await app.openLink('budgetclient://widgets');

      await app.press('Cancel');

      expect(app.openAlerts).toEqual([]);
      expect(app.getControl(/^Notes/, 'textbox').props.text).toBe('Bread');
    });

    it.each([
      ['Discard', 'All Accounts'],
      ['Cancel', 'New Transaction'],
    ])('asks before a link to a tab closes it, and after %s shows %s', async (answer, expectedText) => {
      const app = await openFormWithInput(model);
      await app.openLink('budgetclient://accounts');

      await app.answerAlert(answer);

      expect(app.listTexts()).toContain(expectedText);
    });
  });

  it('runs no busy loop after it closes a screen whose action is still pending', async () => {
    const app = await launchWithBudget(model);
    await app.openLink('budgetclient://budgets');
    await app.press(/^Remove Test Budget/);
    const scheduleTask = jest.spyOn(app.host.runtime, 'scheduleTask');

    await app.goBack();

    expect(scheduleTask.mock.calls.length).toBeLessThan(1000);
  });

  it.each(['budgetclient://', 'budgetclient://accounts'])(
    'mounts no second budget for %s above a page',
    async (url) => {
      const app = await launchWithBudget(model, { url: 'budgetclient://history' });

      await app.openLink(url);

      expect(countViews(app, isTabsHost)).toBe(1);
    },
  );

  it.each([
    ['/schedules', 'Schedules'],
    ['/accounts/all', 'All Accounts'],
  ])('opens %s for a tapped notification, with one tab bar', async (path, title) => {
    const app = await launchWithBudget(model, { url: 'budgetclient://history' });

    await tapNotification(app, path);

    expect(app.listTexts()).toContain(title);
    expect(countViews(app, isTabsHost)).toBe(1);
  });
});

describe('on Android', () => {
  it('stays on its screen when the OpenID callback arrives', async () => {
    const app = await launchWithBudget(ANDROID, { url: 'budgetclient://history' });

    await app.openLink(OPENID_CALLBACK_LINK);

    expect(app.listTexts()).toContain('History');
  });

  it('starts as usual when the OpenID callback launches the app', async () => {
    const app = await launchWithBudget(ANDROID, { url: OPENID_CALLBACK_LINK });

    expect(app.listTexts()).toContain('To Budget');
  });

  it('puts text that another app shares into the message form', async () => {
    const app = await launchWithBudget(ANDROID);
    const value = 'You spent $5.00 at A&B #1';
    app.host.replacements.set('ExpoSharing.getSharedPayloads', () => [{ mimeType: 'text/plain', value }]);

    await app.openLink('budgetclient://expo-sharing');

    expect(app.getControl(/./, 'textbox').props.text).toBe(value);
  });
});

describe('an open picker on Android', () => {
  async function openLinkOverPicker() {
    const app = await openFormWithInput(ANDROID);
    await app.press(/^Category/);
    await app.openLink('budgetclient://widgets');
    return app;
  }

  it('gives way to the page of a link', async () => {
    const app = await openLinkOverPicker();

    expect(app.listTexts()).toContain('Widgets');
  });

  it('returns after that page', async () => {
    const app = await openLinkOverPicker();

    await app.goBack();

    expect(app.listTexts()).toContain('Dining');
  });
});
