import { globSync } from 'node:fs';
import { createOfflineRuntime, createStoredBudget } from '../../../../test/support/backup-fixtures';
import { waitWithTimeout } from '../../foundation/async/wait-with-timeout';
import { removeLocalBudget } from './remove-local-budget';
import { backUpNow } from '../backups/run-due-backup';

describe('removeLocalBudget', () => {
  it('erases a backup that is still being written', async () => {
    const { budget, services, rootDirectory } = await createStoredBudget();
    const runtime = createOfflineRuntime({ budget, services });
    const { localBudget } = runtime.state.getState().session;
    const { writeFile } = services.fileSystem;
    let removal;
    jest.spyOn(services.zipArchiver, 'createZip').mockImplementation(async (_filePaths, zipPath) => {
      removal = removeLocalBudget(runtime, localBudget);
      await waitWithTimeout(removal, 50);
      await writeFile(zipPath, Uint8Array.of(1));
    });

    await backUpNow(runtime);
    await removal;

    expect(globSync('budgets/*', { cwd: rootDirectory })).toEqual([]);
  });
});
