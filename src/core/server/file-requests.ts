import { type } from 'arktype';
import { fetchJson, sendServerRequest, type ServerConnection, type ServerRequest } from './send-server-request';

export interface RemoteBudget {
  fileId: string;
  name: string;
  /** Null when the budget is not encrypted. */
  keyId: string | null;
}

const fileListSchema = type({
  data: type({
    fileId: 'string',
    name: 'string',
    deleted: 'number | boolean',
    'encryptKeyId?': 'string | null',
  }).array(),
});

export async function listRemoteBudgets(connection: ServerConnection): Promise<RemoteBudget[]> {
  const { data } = await fetchJson(connection, { path: '/sync/list-user-files' }, fileListSchema);
  return data
    .filter((file) => !file.deleted)
    .map(({ fileId, name, encryptKeyId }) => ({ fileId, name, keyId: encryptKeyId ?? null }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

const fileInfoSchema = type({
  data: {
    name: 'string',
    // Null between a sync reset and the next upload.
    groupId: 'string | null',
    encryptMeta: type({ keyId: 'string', iv: 'string', authTag: 'string' }).or('null'),
  },
});

export type FileInfo = (typeof fileInfoSchema.infer)['data'];

type DownloadOptions = Pick<ServerRequest, 'signal' | 'onDownloadProgress' | 'maxResponseByteCount'>;

export async function fetchFileInfo(
  connection: ServerConnection,
  fileId: string,
  signal?: AbortSignal,
): Promise<FileInfo> {
  const request = createFileRequest('/sync/get-user-file-info', fileId, { signal });
  return (await fetchJson(connection, request, fileInfoSchema)).data;
}

export async function downloadFile(
  connection: ServerConnection,
  fileId: string,
  options: DownloadOptions,
): Promise<Uint8Array> {
  return (await sendServerRequest(connection, createFileRequest('/sync/download-user-file', fileId, options))).body;
}

/** The server reads only the header and sends no Vary, so the query string keeps HTTP caches from mixing budgets. */
function createFileRequest(path: string, fileId: string, options: DownloadOptions): ServerRequest {
  return {
    ...options,
    path: `${path}?fileId=${encodeURIComponent(fileId)}`,
    headers: { 'X-ACTUAL-FILE-ID': fileId, 'Cache-Control': 'no-store' },
  };
}

export async function renameFile(
  connection: ServerConnection,
  file: Pick<RemoteBudget, 'fileId' | 'name'>,
  signal?: AbortSignal,
): Promise<void> {
  await sendServerRequest(connection, { path: '/sync/update-user-filename', json: file, signal });
}

const keyInfoSchema = type({ data: { id: 'string | null', salt: 'string | null', test: 'string | null' } });

export type KeyInfo = (typeof keyInfoSchema.infer)['data'];

export async function fetchKeyInfo(connection: ServerConnection, fileId: string): Promise<KeyInfo> {
  return (await fetchJson(connection, { path: '/sync/user-get-key', json: { fileId } }, keyInfoSchema)).data;
}
