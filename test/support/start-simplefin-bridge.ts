import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { registerCleanup } from './register-cleanup';

/** A SimpleFIN bridge on loopback that serves `accounts` and `errors`. Its setup token can be claimed once. */
export async function startSimpleFinBridge(accounts) {
  const bridge = { accounts, errors: [], isClaimed: false, status: 200 };
  const server = createServer((request, response) => {
    if (request.method === 'POST') {
      response.writeHead(bridge.isClaimed ? 403 : 200);
      response.end(bridge.isClaimed ? 'Forbidden' : bridge.accessKey);
      bridge.isClaimed = true;
    } else {
      response.writeHead(bridge.status);
      response.end(
        bridge.status === 200 ? JSON.stringify({ accounts: bridge.accounts, errors: bridge.errors }) : 'Error',
      );
    }
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const host = `${LOOPBACK_ADDRESS}:${server.address().port}`;
  return Object.assign(bridge, {
    setupToken: btoa(`http://${host}/claim`),
    accessKey: `http://user:password@${host}/simplefin`,
  });
}
