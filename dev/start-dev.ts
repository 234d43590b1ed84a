import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { isPrivateHost } from '../src/core/server/is-private-host';
import {
  EXPO_OFFLINE_ENV,
  findFreePort,
  LOOPBACK_ADDRESS,
  stopProcess,
  waitForHttpServer,
} from './node/child-processes';
import { ENCRYPTED_BUDGET_NAME, KEY_PASSWORD, seedServer } from './seed/seed-server';
import { startOpenIdProvider, type OpenIdProvider } from './server/start-openid-provider';
import { SERVER_PASSWORD, startSyncServer } from './server/start-sync-server';

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      openid: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
      'server-port': { type: 'string', default: '5006' },
    },
  });
  const expoPort = await requireFreePort(options.port, '--port');
  const serverPort = await requireFreePort(options['server-port'], '--server-port');
  const host = options.lan ? getLanAddress() : LOOPBACK_ADDRESS;
  // The server stores its OpenID settings, so a later run without the provider must not share its data.
  const dataDirectory = options.openid ? '.dev-data/openid-server' : '.dev-data/server';

  console.log('Starting the sync server. The first run also creates the sample budgets.');
  await seedServer(dataDirectory);
  const server = await startSyncServer({
    dataDirectory,
    port: serverPort,
    env: options.lan ? { ACTUAL_HOSTNAME: '0.0.0.0' } : {},
  });
  const expoArgs = ['start', 'dev', '--dev-client', options.lan ? '--lan' : '--localhost', '--port', String(expoPort)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_OFFLINE_ENV, ...(options.lan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }) },
  });
  const stopRequest = Promise.race([once(expo, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const serverUrl = `http://${host}:${serverPort}`;
  let provider: OpenIdProvider | null = null;
  try {
    provider = options.openid ? await startOpenIdProvider({ ...server.connection, serverUrl }) : null;
    await waitForHttpServer(`http://localhost:${expoPort}/status`, expo);
    console.log(`
  Browser preview   http://localhost:${expoPort}
  Development build http://${host}:${expoPort}
  Server address    ${serverUrl}
  Server password   ${SERVER_PASSWORD}
  Key password      ${KEY_PASSWORD} (for "${ENCRYPTED_BUDGET_NAME}")
  OpenID provider   ${provider ? `${provider.url} (accepts any name and password)` : 'off (start it with --openid)'}

  Press Ctrl-C to stop.
`);
    await stopRequest;
  } finally {
    await Promise.all([stopProcess(expo), server.stop(), provider?.stop()]);
  }
}

function requireFreePort(port: string, optionName: string): Promise<number> {
  return findFreePort(Number(port)).catch(() => {
    throw new Error(
      `Port ${port} is not available. Stop the program that uses it, or run: npm run dev -- ${optionName} <port>`,
    );
  });
}

/** The app refuses plain HTTP to a public address. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal && isPrivateHost(entry.address));
  if (lanInterface === undefined) {
    throw new Error('--lan needs a network interface with a private IPv4 address.');
  }
  return lanInterface.address;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
