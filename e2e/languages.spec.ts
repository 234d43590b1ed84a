import { expect } from '@playwright/test';
import german from '../src/core/foundation/i18n/catalogs/de.json';
import { getButton, pressKeys, test } from './support/fixtures';

test.use({ locale: 'de-DE' });

test('a purchase is logged in German', async ({ page }) => {
  await page.goto('/');
  await getButton(page, german['Try a Demo']).click();

  await getButton(page, german['Add Transaction']).click();
  await pressKeys(page, '123');
  await getButton(page, 'Café Lumière').click();
  await getButton(page, 'Speichern').click();

  await expect(getButton(page, german.Undo)).toBeVisible();
});
