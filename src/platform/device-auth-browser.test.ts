import { redirectSystemPath } from '../app/+native-intent';

const CALLBACK_URL = 'actualbudget://localhost/budgetclient/nonce/openid-cb?token=abc';

const openAuthSessionAsync = jest.fn();
jest.doMock('expo-web-browser', () => ({ openAuthSessionAsync }));
const { deviceAuthBrowser } = require('./device-auth-browser');

describe('deviceAuthBrowser', () => {
  it.each([
    [{ type: 'success', url: CALLBACK_URL }, CALLBACK_URL],
    [{ type: 'cancel' }, null],
    [{ type: 'dismiss' }, null],
  ])('turns the result %j into %s', async (result, expectedUrl) => {
    openAuthSessionAsync.mockResolvedValue(result);

    expect(await deviceAuthBrowser.openAuthSession('https://id.example.com', 'actualbudget://localhost')).toBe(
      expectedUrl,
    );
  });
});

describe('the router', () => {
  it('ignores the callback while the app runs', () => {
    expect(redirectSystemPath({ path: CALLBACK_URL, initial: false })).toBeNull();
  });

  it('opens the first screen when the callback launches the app', () => {
    expect(redirectSystemPath({ path: CALLBACK_URL, initial: true })).toBe('/');
  });

  it('receives the path of any other link', () => {
    expect(redirectSystemPath({ path: 'budgetclient://accounts', initial: false })).toBe('/accounts');
  });
});
