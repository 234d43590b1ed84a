import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { bootstrapServer, logInWithPassword } from '../../src/core/server/account-requests';
import { probeServer } from '../../src/core/server/probe-server';
import type { ServerConnection } from '../../src/core/server/send-server-request';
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
  /** When false, a new server stays without a password, and `connection` has no token. */
  hasPassword?: boolean;
  /** Further settings of the server. */
  env?: Record<string, string>;
}

/** Starts the real Actual sync server on loopback, and sets its password when it is new. */
export async function startSyncServer({
  dataDirectory,
  port,
  env,
  hasPassword = true,
}: SyncServerOptions): Promise<SyncServer> {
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
    const token = hasPassword ? await requestToken(connection) : null;
    return { url, connection: { ...connection, token }, stop: () => stopProcess(child) };
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
}

async function requestToken(connection: ServerConnection): Promise<string> {
  const { needsFirstPassword } = await probeServer(connection);
  return (needsFirstPassword ? bootstrapServer : logInWithPassword)(connection, SERVER_PASSWORD);
}
