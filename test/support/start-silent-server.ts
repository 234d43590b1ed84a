import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { registerCleanup } from './register-cleanup';

/** Opens a loopback port that accepts connections and never answers, until the test ends. */
export async function startSilentServer(port = 0) {
  const sockets = [];
  const tcpServer = net.createServer((socket) => sockets.push(socket.on('error', () => undefined)));
  await once(tcpServer.listen(port, LOOPBACK_ADDRESS), 'listening');
  registerCleanup(() => {
    tcpServer.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return { url: `https://localhost:${tcpServer.address().port}`, sockets };
}
