import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { logInWithPassword } from '../../src/core/server/account-requests';
import { probeServer } from '../../src/core/server/probe-server';
import { sendServerRequest, type ServerConnection } from '../../src/core/server/send-server-request';
import { findFreePort, LOOPBACK_ADDRESS, stopProcess, waitForHttpServer } from '../node/child-processes';
import { nodeHttpClient } from '../node/node-http-client';

export const SERVER_PASSWORD = 'dev-password';

export interface SyncServer {
  url: string;
  /** Signed in with `SERVER_PASSWORD`. */
  connection: ServerConnection;
  stop(): Promise<void>;
}

interface SyncServerOptions {
  dataDirectory: string;
  port?: number;
  /** Further settings of the server. */
  env?: Record<string, string>;
}

/** Starts the real Actual sync server on loopback, and sets its password when it is new. */
export async function startSyncServer({ dataDirectory, port, env }: SyncServerOptions): Promise<SyncServer> {
  mkdirSync(dataDirectory, { recursive: true });
  const serverPort = await findFreePort(port);
  const url = `http://${LOOPBACK_ADDRESS}:${serverPort}`;
  const child = spawn(
    process.execPath,
    // Node resolves the ES module build of the server's date-fns in 2 s, and the CommonJS build almost at once.
    ['--conditions=require', path.resolve('node_modules/@actual-app/sync-server/build/bin/actual-server.js')],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        NODE_ENV: 'production',
        NODE_NO_WARNINGS: '1',
        ACTUAL_HOSTNAME: LOOPBACK_ADDRESS,
        ACTUAL_PORT: String(serverPort),
        ACTUAL_DATA_DIR: path.resolve(dataDirectory),
        ...env,
      },
    },
  );
  try {
    await waitForHttpServer(`${url}/health`, child);
    const connection = { httpClient: nodeHttpClient, serverUrl: url, token: null };
    await probeServer(connection).catch(() =>
      sendServerRequest(connection, { path: '/account/bootstrap', json: { password: SERVER_PASSWORD } }),
    );
    const token = await logInWithPassword(connection, SERVER_PASSWORD);
    return { url, connection: { ...connection, token }, stop: () => stopProcess(child) };
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
}
