import { expect } from '@playwright/test';
import { getButton, openSampleBudget, PORTRAIT_INSETS, test } from './support/fixtures';

test('a form’s buttons are clear of the notch and the home indicator', async ({ page, server, viewport }) => {
  await openSampleBudget(page, server);

  await getButton(page, 'Add Transaction').click();

  const cancelBox = await getButton(page, 'Cancel').boundingBox();
  const saveBox = await getButton(page, 'Save').boundingBox();
  expect(cancelBox.y).toBeGreaterThanOrEqual(PORTRAIT_INSETS.top);
  expect(saveBox.y + saveBox.height).toBeLessThanOrEqual(viewport.height - PORTRAIT_INSETS.bottom);
});
