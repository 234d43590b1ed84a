import { strToU8, zipSync } from 'fflate';
import crypto from 'node:crypto';
import { createRemoteBudget } from '../../src/core/server/create-remote-budget';
import { createServerKey, LEGACY_ITERATION_COUNT } from '../../src/core/server/create-server-key';
import type { RemoteBudget } from '../../src/core/server/file-requests';
import type { ServerConnection } from '../../src/core/server/send-server-request';
import { createCryptoProvider } from '../../src/platform/security/create-crypto-provider';

interface SnapshotOptions {
  name: string;
  databaseBytes: Uint8Array;
  keyPassword?: string;
  /** 10,000 creates a key in the format used before Actual 27.1. */
  iterationCount?: number;
}

/** Creates a budget on the server from the unchanged bytes of a `db.sqlite`. */
export async function uploadSnapshot(
  connection: ServerConnection,
  { name, databaseBytes, keyPassword, iterationCount = LEGACY_ITERATION_COUNT }: SnapshotOptions,
): Promise<RemoteBudget> {
  const cryptoProvider = createCryptoProvider(crypto);
  const fileId = crypto.randomUUID();
  const metadata = JSON.stringify({ id: fileId, budgetName: name, resetClock: true });
  const zipBytes = zipSync({
    'db.sqlite': new Uint8Array(databaseBytes),
    'metadata.json': new Uint8Array(strToU8(metadata)),
  });
  const key =
    keyPassword === undefined
      ? null
      : await createServerKey(cryptoProvider, { keyId: crypto.randomUUID(), password: keyPassword, iterationCount });
  return createRemoteBudget(cryptoProvider, connection, { fileId, name, zipBytes, key });
}
