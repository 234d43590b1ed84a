import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listOpenBudgetBackups } from '../support/backup-fixtures';
import { openBackups } from '../support/open-backups';
import { pressButton } from '../support/render-app';

describe('Backups', () => {
  it('writes a zip to the chosen directory on Back Up Now', async () => {
    const { runtime, directory } = await openBackups();

    await pressButton('Choose Folder');
    await screen.findByText(path.basename(directory));
    await screen.findByRole('button', { name: 'Back Up Now', disabled: false });
    runtime.services.clock.setToday('2027-01-16');
    await pressButton('Back Up Now');

    await screen.findByText('Backed up');
    const [newBackup, oldBackup] = await listOpenBudgetBackups(runtime);
    expect(readdirSync(directory)).toEqual([oldBackup.fileName, newBackup.fileName]);
  });
});
