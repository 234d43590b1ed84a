import { mkdtempSync } from 'node:fs';
import path from 'node:path';
import { devDependencies } from '../../package.json';

export const EMPTY_SNAPSHOT_PATH = path.resolve(`.cache/empty-budget-${devDependencies['@actual-app/api']}.sqlite`);

/** The directory is deleted at the end of the test run. */
export function createTestDirectory() {
  return mkdtempSync(path.join(process.env.TEST_DIRECTORY, 'case-'));
}
