import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystem } from '../../core/storage/budget-file/file-system';

/** Native libraries take plain paths, and expo-file-system returns percent-encoded URIs. */
export function toNativePath(path: string): string {
  return decodeURIComponent(Paths.join(Paths.document, path).replace('file://', ''));
}

function listEntries(path: string): (Directory | File)[] {
  const directory = new Directory(Paths.document, path);
  return directory.exists ? directory.list() : [];
}

export const deviceFileSystem: FileSystem = {
  hasFile: async (path) => new File(Paths.document, path).exists,
  listFiles: async (path) =>
    listEntries(path)
      .filter((entry) => entry instanceof File)
      .map(({ name, size }) => ({ name, byteCount: size })),
  listDirectories: async (path) =>
    listEntries(path)
      .filter((entry) => entry instanceof Directory)
      .map(({ name }) => name),
  readFile: (path) => new File(Paths.document, path).bytes(),
  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
  },
  async moveFile(path, newPath) {
    const newFile = new File(Paths.document, newPath);
    newFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(Paths.document, path).move(newFile);
  },
  async deleteFile(path) {
    new File(Paths.document, path).delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },
};
