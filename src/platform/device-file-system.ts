import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystem } from '../core/database/file-system';

/** Native libraries take plain paths, and expo-file-system returns percent-encoded URIs. */
export function toNativePath(path: string): string {
  return decodeURIComponent(Paths.join(Paths.document, path).replace('file://', ''));
}

export const deviceFileSystem: FileSystem = {
  hasFile: async (path) => new File(Paths.document, path).exists,
  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map(({ name, size }) => ({ name, byteCount: size }));
  },
  readFile: (path) => new File(Paths.document, path).bytes(),
  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
  },
  moveFile: (path, newPath) => new File(Paths.document, path).move(new File(Paths.document, newPath)),
  async deleteFile(path) {
    new File(Paths.document, path).delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },
  moveDirectory: (path, newPath) => new Directory(Paths.document, path).move(new Directory(Paths.document, newPath)),
};
