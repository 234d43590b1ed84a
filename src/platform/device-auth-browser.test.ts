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
