import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createEmptySnapshot } from '../../dev/server/create-empty-snapshot';
import { EMPTY_SNAPSHOT_PATH } from './test-paths';

if (!existsSync(EMPTY_SNAPSHOT_PATH)) {
  mkdirSync(path.dirname(EMPTY_SNAPSHOT_PATH), { recursive: true });
  void createEmptySnapshot().then((bytes) => writeFileSync(EMPTY_SNAPSHOT_PATH, bytes));
}
