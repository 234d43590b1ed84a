import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ENVELOPE_BUDGET_NAME } from '../../dev/seed/seed-server';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';

/** What the server holds for the sample envelope budget, read with `npm run dump-budget`. */
export async function dumpHousehold(server) {
  const args = ['run', '-s', 'dump-budget', '--', '--server-url', server.url, '--budget-name', ENVELOPE_BUDGET_NAME];
  const { stdout } = await promisify(execFile)('npm', args, { env: { ...process.env, SERVER_PASSWORD } });
  return JSON.parse(stdout);
}
