import { expect } from '@playwright/test';
import { getButton } from './fixtures';

/** Drags the row `title` of a reorderable list to the position of the row `destinationTitle`. */
export async function dragRow(page, title, destinationTitle) {
  const destination = await getButton(page, `Reorder ${destinationTitle}`).boundingBox();
  await getButton(page, `Reorder ${title}`).hover();
  await page.mouse.down();
  // The list raises the row above the others once the drag has started.
  await expect(page.getByRole('listitem', { name: title }).locator('..')).toHaveCSS('z-index', '999');
  await page.mouse.move(destination.x + destination.width / 2, destination.y + 8, { steps: 30 });
  await page.mouse.up();
}
