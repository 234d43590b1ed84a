import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { globSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { EXPO_OFFLINE_ENV, LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { seedServer } from '../../dev/seed/seed-server';

const PREVIEW_DIRECTORY = path.resolve('dev/.expo/preview');

/** The sample budgets run up to today, so a cached copy is valid for one day and one version of the seed code. */
function getSeedDirectory() {
  const hash = createHash('sha256').update(new Date().toDateString());
  globSync(['dev/seed/*.ts', 'src/core/setup/**/*.ts'])
    .sort()
    .forEach((filePath) => hash.update(readFileSync(filePath)));
  return path.resolve(`.cache/seed-${hash.digest('hex').slice(0, 12)}`);
}

function exportPreview() {
  const args = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    '2',
    '--output-dir',
    PREVIEW_DIRECTORY,
  ];
  return promisify(execFile)(process.execPath, args, { cwd: 'dev', env: { ...process.env, ...EXPO_OFFLINE_ENV } });
}

export default async function setUpBrowserTests() {
  process.env.SEED_DIRECTORY = getSeedDirectory();
  await Promise.all([exportPreview(), seedServer(process.env.SEED_DIRECTORY)]);
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    LOOPBACK_ADDRESS,
  );
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${previewServer.address().port}`;
  return () => void previewServer.close();
}
