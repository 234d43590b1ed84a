import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../../core/sync/backups/file-exchange';
import { pickZipFile } from './device-pickers';

export const deviceFileExchange: FileExchange = {
  shareFile: (path, mimeType) => shareAsync(Paths.join(Paths.document, path), { mimeType }),
  async pickZip(outputPath) {
    const pickedUri = await pickZipFile();
    if (pickedUri === null) {
      return false;
    }
    const outputFile = new File(Paths.document, outputPath);
    outputFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(pickedUri).move(outputFile, { overwrite: true });
    return true;
  },
};
