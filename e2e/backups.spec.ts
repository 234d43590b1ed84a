import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { ENCRYPTED_BUDGET_NAME, KEY_PASSWORD } from '../dev/seed/seed-server';
import { listRemoteBudgets } from '../src/core/server/file-requests';
import {
  enterNewPassword,
  getButton,
  getVisibleText,
  openSampleBudget,
  openTab,
  selectMenuItem,
  signIn,
  test,
} from './support/fixtures';

const BACKUP_PASSWORD = 'correct horse battery';

/** Playwright cannot operate the directory picker, so it returns a directory of the origin's private file system. */
function stubDirectoryPicker(page) {
  return page.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Budget Backups', { create: true });
  });
}

/** The bytes of each file. */
function readPickedDirectory(page) {
  return page.evaluate(async () => {
    const handles = await Array.fromAsync((await window.showDirectoryPicker()).values());
    return Promise.all(handles.map(async (handle) => new Uint8Array(await (await handle.getFile()).arrayBuffer())));
  });
}

async function openBackups(page) {
  await openTab(page, 'More');
  await getButton(page, 'Backups').click();
}

async function backUpNow(page) {
  await getButton(page, 'Back Up Now').click();
  await expect(getVisibleText(page, 'Backed up')).toBeVisible();
}

test('a forced backup appears as a zip in the chosen directory, also after a restart', async ({ page, server }) => {
  await stubDirectoryPicker(page);
  await openSampleBudget(page, server);
  await openBackups(page);
  await getButton(page, 'Choose Folder').click();
  await expect(getVisibleText(page, 'Budget Backups')).toBeVisible();
  await expect(getButton(page, 'Back Up Now')).toBeEnabled();
  await page.reload();

  await backUpNow(page);

  const entryNames = (await readPickedDirectory(page)).map((zipBytes) => Object.keys(unzipSync(zipBytes)));
  expect(entryNames).toEqual([
    ['db.sqlite', 'metadata.json'],
    ['db.sqlite', 'metadata.json'],
  ]);
});

test('a shared backup of an encrypted budget is restored as a new encrypted budget', async ({ page, server }) => {
  await signIn(page, server);
  await getButton(page, new RegExp(`^${ENCRYPTED_BUDGET_NAME}`)).click();
  await page.getByLabel('Key password').fill(KEY_PASSWORD);
  await getButton(page, 'Unlock').click();
  await openBackups(page);
  await backUpNow(page);
  await selectMenuItem(page, /^Actions for the backup/, 'Share');
  await enterNewPassword(page, 'New backup password', BACKUP_PASSWORD);
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save').click()]);

  await getButton(page, 'Restore from a File').click();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose File').click()]);
  await fileChooser.setFiles(await download.path());
  await enterNewPassword(page, 'New key password', KEY_PASSWORD);
  await getButton(page, 'Restore as New Budget').click();
  await getButton(page, 'Open Budget').click();

  await expect(getButton(page, /^Groceries/)).toBeVisible();
  expect(await listRemoteBudgets(server.connection)).toContainEqual({
    fileId: expect.any(String),
    name: `${ENCRYPTED_BUDGET_NAME} (Restored)`,
    keyId: expect.any(String),
  });
});
