import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { exportBundles, loadBundle } from './host/bundle';

const EXPORT_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 200;

/** With BUNDLE_DIRECTORY, the export outlives the test run, and later runs reuse it. */
const rootDirectory = process.env.BUNDLE_DIRECTORY ?? path.join(process.env.TEST_DIRECTORY, 'bundles');
const exportDirectory = path.join(rootDirectory, 'complete');
const lockDirectory = path.join(process.env.TEST_DIRECTORY, 'export-lock');
const errorPath = path.join(lockDirectory, 'error.txt');
const bundlesByPlatform = {};

/** Exports the bundles, unless another test file of this run does or did. Only one `mkdirSync` creates the lock. */
async function waitForExport() {
  if (!existsSync(exportDirectory) && mkdirSync(lockDirectory, { recursive: true }) !== undefined) {
    const partialDirectory = path.join(rootDirectory, 'partial');
    await exportBundles(partialDirectory).then(
      () => renameSync(partialDirectory, exportDirectory),
      (error) => writeFileSync(errorPath, error.message),
    );
  }
  while (!existsSync(exportDirectory)) {
    if (existsSync(errorPath)) {
      throw new Error(readFileSync(errorPath, 'utf8'));
    }
    await delay(POLL_INTERVAL_MS);
  }
}

beforeAll(waitForExport, EXPORT_TIMEOUT_MS);

/** Returns the production bundle for `platform`. A test run exports it once, and only if a file imports this module. */
export function getBundle(platform) {
  bundlesByPlatform[platform] ??= loadBundle(exportDirectory, platform);
  return bundlesByPlatform[platform];
}
