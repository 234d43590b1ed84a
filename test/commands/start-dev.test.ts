import { execFile } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { promisify } from 'node:util';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { registerCleanup } from '../support/register-cleanup';

describe('npm run dev', () => {
  it('explains a busy port in one line', async () => {
    const listener = net.createServer().listen(0, LOOPBACK_ADDRESS);
    registerCleanup(() => listener.close());
    await once(listener, 'listening');
    const { port } = listener.address();

    await expect(promisify(execFile)('npm', ['run', '-s', 'dev', '--', '--port', String(port)])).rejects.toMatchObject({
      code: 1,
      stderr: `Port ${port} is not available. Stop the program that uses it, or run: npm run dev -- --port <port>\n`,
    });
  });
});
