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

  it('gives Cancel to a page that a link opens above a form', async () => {
    const app = await launchWithBudget(model, { url: 'budgetclient://add-transaction' });

    await app.openLink('budgetclient://history');

    expect(app.listTexts()).toEqual(expect.arrayContaining(['History', 'Cancel']));
  });

  it.each(['budgetclient://', 'budgetclient://accounts'])(
    'mounts no second budget for %s above a page',
    async (url) => {
      const app = await launchWithBudget(model, { url: 'budgetclient://history' });

      await app.openLink(url);

      expect(countViews(app, isTabsHost)).toBe(1);
    },
  );

  it('opens the route of a tapped notification', async () => {
    const app = await launchWithBudget(model);

    await tapNotification(app, '/schedules');

    expect(app.listTexts()).toContain('Schedules');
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
