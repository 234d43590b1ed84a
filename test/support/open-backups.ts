import { screen } from '@testing-library/react-native';
import { backUpNow } from '../../src/core/runtime/backups/run-due-backup';
import { createOfflineRuntime, createStoredBudget } from './backup-fixtures';
import { launchApp } from './render-app';
import { createTestDirectory } from './test-paths';

/** Shows Backups on a client that has one backup and no server. The directory picker returns `directory`. */
export async function openBackups({ keyId = null } = {}) {
  const runtime = createOfflineRuntime(await createStoredBudget({ keyId }));
  await backUpNow(runtime);
  const directory = createTestDirectory();
  runtime.services.directoryAccess.pickedPath = directory;
  const { services } = await launchApp(runtime, '/backups');
  await screen.findByText('Last backup');
  return { runtime, directory, sharedPaths: services.fileExchange.sharedPaths, ...services.controls };
}
