import { expect } from '@playwright/test';
import { ENVELOPE_BUDGET_NAME } from '../dev/seed/seed-server';
import { startOpenIdProvider } from '../dev/server/start-openid-provider';
import { SERVER_PASSWORD } from '../dev/server/start-sync-server';
import { getButton, submitServerAddress, test } from './support/fixtures';

const openIdTest = test.extend({
  // The server accepts an HTTP return URL only when its host is "localhost".
  baseURL: ({ baseURL }, provideFixture) => provideFixture(`http://localhost:${new URL(baseURL).port}`),

  openIdServer: async ({ server, allowedOrigins }, provideFixture) => {
    const provider = await startOpenIdProvider(server.connection);
    allowedOrigins.push(provider.url);
    await provideFixture(server);
    await provider.stop();
  },
});

openIdTest('a fresh install shows the OpenID button before any password field', async ({ page, openIdServer }) => {
  await page.goto('/');
  await submitServerAddress(page, openIdServer);

  await expect(getButton(page, 'Sign In with OpenID')).toBeVisible();
  await expect(page.locator('input[type=password]')).toHaveCount(0);
});

openIdTest('a first OpenID login leads to the budget', async ({ page, openIdServer }) => {
  await page.goto('/');
  await submitServerAddress(page, openIdServer);
  await getButton(page, 'Sign In with OpenID').click();
  await page.getByLabel('Server password').fill(SERVER_PASSWORD);
  const popupEvent = page.waitForEvent('popup');
  await getButton(page, 'Continue with OpenID').click();

  const providerPage = await popupEvent;
  await providerPage.getByPlaceholder('Enter any login').fill('owner');
  await providerPage.getByPlaceholder('and password').fill('any');
  await getButton(providerPage, 'Sign-in').click();
  await getButton(providerPage, 'Continue').click();
  await getButton(page, new RegExp(`^${ENVELOPE_BUDGET_NAME}`)).click();

  await expect(getButton(page, 'Add Transaction')).toBeVisible();
});
