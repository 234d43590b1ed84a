import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { nodeHttpClient } from './node-http-client';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Keeps the Expo CLI from contacting Expo's servers and from probing the local network. */
export const EXPO_OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 2400;

/** Returns `port` when it is free, or any free port when `port` is 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export async function waitForHttpServer(url: string, child: ChildProcess): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && child.exitCode === null; pollCount += 1) {
    try {
      await nodeHttpClient.sendRequest({ url, method: 'GET', headers: {}, signal: new AbortController().signal });
      return;
    } catch {
      await delay(POLL_INTERVAL_MS);
    }
  }
  throw new Error(`${url} did not start; the process has exit code ${child.exitCode}`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill();
    await once(child, 'exit');
  }
}
