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

test('a split’s remainder in German fits in one keypad row on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.goto('/');
  await getButton(page, german['Try a Demo']).click();
  await getButton(page, german['Add Transaction']).click();
  await pressKeys(page, '100');

  await getButton(page, german.Split_verb).click();
  await pressKeys(page, '60');

  const remainderBox = await getButton(page, new RegExp(german['Use Remainder'])).boundingBox();
  const keyBox = await getButton(page, '7').boundingBox();
  expect(remainderBox.height).toBeLessThanOrEqual(keyBox.height);
});
