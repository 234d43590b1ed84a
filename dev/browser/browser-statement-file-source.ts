import type { StatementFileSource } from '../../src/core/imports/sources/statement/statement-file-source';
import { pickFile } from './browser-pickers';

/** A `uri` is a key for a file that was picked since the page loaded. */
export function createBrowserStatementFileSource(): StatementFileSource {
  const filesByUri = new Map<string, File>();

  function getFile(uri: string): File {
    const file = filesByUri.get(uri);
    if (file === undefined) {
      throw new Error(`No file was picked for uri ${uri}`);
    }
    return file;
  }

  return {
    async pickFileUri() {
      const file = await pickFile();
      if (file === undefined) {
        return null;
      }
      const uri = `picked:${crypto.randomUUID()}`;
      filesByUri.set(uri, file);
      return uri;
    },
    getSharedFileUri: () => null,
    getByteCount: async (uri) => getFile(uri).size,
    readBytes: async (uri) => new Uint8Array(await getFile(uri).arrayBuffer()),
    deleteCopies: async () => filesByUri.clear(),
  };
}
