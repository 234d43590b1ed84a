import { spawn } from 'node:child_process';
import { sendServerRequest, type ServerConnection } from '../../src/core/server/send-server-request';
import { findFreePort, stopProcess, waitForHttpServer } from '../node/child-processes';

const CLIENT_CREDENTIALS = { client_id: 'actual', client_secret: 'dev-client-secret' };

export interface OpenIdProvider {
  url: string;
  stop(): Promise<void>;
}

/**
 * Starts a real OpenID provider, which accepts any user name and password, on the sync server's host. It then enables
 * OpenID on that server, which revokes every token, including that of `connection`.
 */
export async function startOpenIdProvider(connection: ServerConnection): Promise<OpenIdProvider> {
  const { serverUrl } = connection;
  const issuer = `http://${new URL(serverUrl).hostname}:${await findFreePort()}`;
  const client = { ...CLIENT_CREDENTIALS, redirect_uris: [`${serverUrl}/openid/callback`] };
  const args = [require.resolve('./openid-provider-worker.mjs'), JSON.stringify({ issuer, client })];
  // The provider prints several warnings about its development defaults.
  const child = spawn(process.execPath, args, { stdio: 'ignore' });
  try {
    await waitForHttpServer(issuer, child);
    const openId = { ...CLIENT_CREDENTIALS, issuer, server_hostname: serverUrl };
    await sendServerRequest(connection, { path: '/openid/enable', json: { openId } });
    return { url: issuer, stop: () => stopProcess(child) };
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
}
