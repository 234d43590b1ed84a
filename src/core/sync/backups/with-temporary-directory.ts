import type { FileSystem } from '../../storage/budget-file/file-system';

/** Deletes `directory` after `task`, and also before it, in case the process ended during an earlier task. */
export async function withTemporaryDirectory<Value>(
  fileSystem: FileSystem,
  directory: string,
  task: (directory: string) => Promise<Value>,
): Promise<Value> {
  await fileSystem.deleteDirectory(directory);
  try {
    return await task(directory);
  } finally {
    await fileSystem.deleteDirectory(directory);
  }
}
