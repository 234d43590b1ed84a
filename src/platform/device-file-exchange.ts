import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../core/backups/file-exchange';
import { pickZipFile } from './device-pickers';

export const deviceFileExchange: FileExchange = {
  shareZip: (path) => shareAsync(Paths.join(Paths.document, path), { mimeType: 'application/zip' }),
  async pickZip(outputPath) {
    const pickedFile = await pickZipFile();
    if (pickedFile === null) {
      return null;
    }
    const outputFile = new File(Paths.document, outputPath);
    outputFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(pickedFile.localUri).move(outputFile, { overwrite: true });
    return pickedFile.name;
  },
};
