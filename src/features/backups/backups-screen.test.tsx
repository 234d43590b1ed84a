import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { globSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { BACKUP_KEEP_COUNT, UNPROTECTED_FILE_IDS, saveBackupPassword } from '../../core/sync/backups/backup-settings';
import { RESTORE_DIRECTORY } from '../../core/sync/backups/open-backup-file';
import { closeBudgetSession } from '../../core/runtime/session/budget-session';
import { backUpNow, runDueBackup } from '../../core/runtime/backups/run-due-backup';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { listRemoteBudgets } from '../../core/server/file-requests';
import {
  BACKUP_PASSWORD,
  chooseBackupDirectory,
  createOfflineRuntime,
  createStoredBudget,
} from '../../../test/support/backup-fixtures';
import { insertCategory } from '../../../test/support/builders';
import { openBackups } from '../../../test/support/open-backups';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, launchApp, pressButton, selectMenuItem } from '../../../test/support/render-app';
import { createTestDirectory } from '../../../test/support/test-paths';
import { createSignedInRuntime, openInClient, setUpTestServer, uploadBudget } from '../../../test/support/test-server';

const server = setUpTestServer();

async function enterNewPassword(label, password, confirmation = password) {
  await fillField(label, password);
  await fillField('Repeat password', confirmation);
}

const selectBackupAction = (title) => selectMenuItem(/^Actions for the backup/, title);

describe('Backups', () => {
  it('shows a notice for an unwritable directory', async () => {
    const { runtime, directory } = await openBackups();
    runtime.services.directoryAccess.pickedPath = path.join(directory, 'missing');

    await pressButton('Choose Folder');

    expect(await screen.findByText('Can’t write to your backup folder')).toBeOnTheScreen();
  });

  it('shows that notice as a toast on another screen', async () => {
    const { runtime, directory } = await openBackups();
    await act(() => router.replace('/privacy'));

    await act(() => chooseBackupDirectory(runtime, path.join(directory, 'missing')));

    expect(await screen.findByText('Can’t write to your backup folder')).toBeOnTheScreen();
  });

  it('stores how many backups to keep', async () => {
    const { runtime } = await openBackups();

    await pressButton(/^Keep/);
    await pressButton('3 backups');

    expect(runtime.settings.getValue(BACKUP_KEEP_COUNT)).toBe(3);
  });

  it('deletes a backup', async () => {
    await openBackups();

    await selectBackupAction('Delete');

    expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
  });

  it('shares a backup', async () => {
    const { sharedPaths } = await openBackups();

    await selectBackupAction('Share');

    await waitFor(() => expect(sharedPaths).toEqual([expect.stringMatching(/Test-Budget_.*Z\.zip$/)]));
  });
});

describe('Backups of an encrypted budget', () => {
  it('asks for a password when a directory is chosen, and then writes a protected zip', async () => {
    const { directory } = await openBackups({ keyId: 'key' });

    await pressButton('Choose Folder');
    await enterNewPassword('New backup password', BACKUP_PASSWORD);
    await pressButton('Save');

    await screen.findByText('Last backup');
    expect(readdirSync(directory)).toEqual([expect.stringMatching(/_protected\.zip$/)]);
  });

  it('shares one protected zip by default, also after a double tap on Save', async () => {
    const { runtime, sharedPaths } = await openBackups({ keyId: 'key' });
    await selectBackupAction('Share');
    await enterNewPassword('New backup password', BACKUP_PASSWORD);

    await pressButtonTwice('Save');
    await waitFor(() => expect(screen.queryByLabelText('New backup password')).not.toBeOnTheScreen());
    // Backup tasks run in order, so this waits for a second copy.
    await act(() => runDueBackup(runtime));

    expect(sharedPaths).toEqual([expect.stringMatching(/_protected\.zip$/)]);
  });

  it.each([
    ['Use at least 12 characters.', 'short', 'short'],
    ['The passwords don’t match.', BACKUP_PASSWORD, 'mistyped'],
  ])('rejects a password with "%s"', async (expectedError, password, confirmation) => {
    await openBackups({ keyId: 'key' });

    await pressButton(/^Backup Password/);
    await enterNewPassword('New backup password', password, confirmation);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('shares nothing when the warning about a plain zip is declined', async () => {
    const { sharedPaths, confirmAction } = await openBackups({ keyId: 'key' });
    confirmAction.mockResolvedValue(false);

    await selectBackupAction('Share Without Password');

    expect(confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: 'Share without a password?' }));
    expect(sharedPaths).toEqual([]);
  });

  it('keeps copies protected when the warning about plain copies is declined', async () => {
    const { runtime, confirmAction } = await openBackups({ keyId: 'key' });
    await act(() => chooseBackupDirectory(runtime));
    confirmAction.mockResolvedValue(false);

    await fireEvent(screen.getByLabelText('Protect Folder Copies'), 'valueChange', false);

    await waitFor(() => expect(confirmAction).toHaveBeenCalled());
    expect(runtime.settings.getValue(UNPROTECTED_FILE_IDS)).toEqual([]);
  });
});

describe('a budget whose file is unreadable', () => {
  async function launchAndCheckFile() {
    const { runtime } = await openInClient(server, await uploadBudget(server, { name: 'Workshop' }));
    const { directory } = runtime.state.getState().session.localBudget;
    await backUpNow(runtime);
    await closeBudgetSession(runtime);
    await runtime.services.fileSystem.writeFile(`${directory}/db.sqlite`, Buffer.from('not a database'));
    await launchApp(runtime);
    await pressButton('Check & Repair');
    await pressButton('Start');
  }

  it('can be downloaded again', async () => {
    await launchAndCheckFile();

    await pressButton('Download Again');

    expect(await screen.findByText('Unsent changes may be lost')).toBeOnTheScreen();
  });

  it('can be restored from its backup', async () => {
    await launchAndCheckFile();

    await pressButton(/^\w+ \d+, \d{4}, /);

    expect(await screen.findByLabelText('New budget name')).toHaveDisplayValue('Workshop (Restored)');
  });
});

describe('Restore', () => {
  async function openInternalBackup(name) {
    const { runtime } = await openInClient(server, await uploadBudget(server, { name }));
    await backUpNow(runtime);
    await launchApp(runtime, '/backups');
    await selectBackupAction('Restore as New Budget');
  }

  async function pickOnFreshInstall(filePath) {
    const runtime = await createSignedInRuntime(server);
    runtime.services.fileExchange.pickedPath = filePath;
    await launchApp(runtime);
    await pressButton('Restore from a Backup');
    await pressButton('Choose File');
    return runtime;
  }

  async function createProtectedZip() {
    const storedBudget = await createStoredBudget({ keyId: 'old-key' });
    insertCategory(storedBudget.budget, { name: 'Beekeeping' });
    await saveBackupPassword(storedBudget.services.secureStore, BACKUP_PASSWORD);
    return globSync(`${await chooseBackupDirectory(createOfflineRuntime(storedBudget))}/*`)[0];
  }

  it('uploads a backup from the phone as a new budget', async () => {
    await openInternalBackup('Cabin');

    await pressButton('Restore as New Budget');
    await screen.findByText('Backup restored');

    const names = (await listRemoteBudgets(server.connection)).map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['Cabin', 'Cabin (Restored)']));
  });

  it('names the date of the backup', async () => {
    await pickOnFreshInstall(await createProtectedZip());

    await fillField('Backup password', BACKUP_PASSWORD);
    await pressButton('Open');

    expect(await screen.findByText('As of January 15, 2027, 12:00 PM')).toBeOnTheScreen();
  });

  it('offers the phone to a user with an API key, which cannot add a budget to the server', async () => {
    const { runtime } = await openInClient(server, await uploadBudget(server));
    const profile = runtime.settings.getValue(SERVER_PROFILE);
    runtime.settings.setValue(SERVER_PROFILE, { ...profile, user: { loginMethod: 'api-key' } });
    await backUpNow(runtime);
    await launchApp(runtime, '/backups');

    await selectBackupAction('Restore as New Budget');

    expect(await screen.findByText('This Phone Only')).toBeOnTheScreen();
  });

  it('rejects the name of an existing budget', async () => {
    await openInternalBackup('Boat');

    await fillField('New budget name', 'Boat');
    await pressButton('Restore as New Budget');

    expect(await screen.findByText('That name is already in use.')).toBeOnTheScreen();
  });

  it('leads from a protected zip to the open budget on a fresh install', async () => {
    await pickOnFreshInstall(await createProtectedZip());

    await fillField('Backup password', BACKUP_PASSWORD);
    await pressButton('Open');
    await enterNewPassword('New key password', 'secret');
    await pressButton('Restore as New Budget');
    await pressButton('Open Budget');

    expect(await screen.findByText('Beekeeping')).toBeOnTheScreen();
  });

  it('explains that a file is not a backup', async () => {
    const filePath = path.join(createTestDirectory(), 'statement.zip');
    writeFileSync(filePath, 'Date,Payee,Amount');

    await pickOnFreshInstall(filePath);

    expect(await screen.findByText(/isn’t a backup of an Actual budget/)).toBeOnTheScreen();
  });

  it('deletes its copy of the picked file when the user leaves', async () => {
    const { services } = await pickOnFreshInstall(await createProtectedZip());
    await screen.findByLabelText('Backup password');

    await act(() => router.back());

    await waitFor(async () => expect(await services.fileSystem.listFiles(RESTORE_DIRECTORY)).toEqual([]));
  });
});
