import BetterSqlite3 from 'better-sqlite3';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createNodeServices } from '../../../../dev/node/create-node-services';
import { BACKUP_PASSWORD, createBudgetZip, openZip } from '../../../../test/support/backup-fixtures';
import { createTestDirectory, EMPTY_SNAPSHOT_PATH } from '../../../../test/support/test-paths';
import { openBackupFile } from './open-backup-file';

let services;

beforeEach(() => {
  services = createNodeServices(createTestDirectory());
});

describe('openBackupFile', () => {
  const createOldDatabase = () =>
    new BetterSqlite3(readFileSync(EMPTY_SNAPSHOT_PATH))
      .exec('DELETE FROM __migrations__ WHERE id > 1700000000000')
      .serialize();

  it('opens a zip with both files in one directory', async () => {
    expect((await openZip({ services }, createBudgetZip({ pathPrefix: 'My Budget/' }))).isOk).toBe(true);
  });

  it.each([
    ['notABackup', 'a zip whose files are outside its root', () => createBudgetZip({ pathPrefix: '../' })],
    ['notABackup', 'a text file', () => Buffer.from('Date,Payee,Amount')],
    ['notABackup', 'a truncated zip', () => createBudgetZip().subarray(0, 2000)],
    ['notABackup', 'a zip of other files', () => zipSync({ 'photo.jpg': new Uint8Array(10) })],
    ['notABackup', 'a db.sqlite that is no database', () => createBudgetZip({ databaseBytes: Buffer.alloc(5000, 1) })],
    ['notABackup', 'metadata that is not JSON', () => createBudgetZip({ metadataJson: '<html>' })],
    ['tooLarge', 'metadata of 2 MB', () => createBudgetZip({ metadataJson: ' '.repeat(2_000_000) })],
    ['tooOld', 'a budget of 2023', () => createBudgetZip({ databaseBytes: createOldDatabase() })],
  ])('returns %s for %s', async (expectedRejection, _description, createBytes) => {
    expect((await openZip({ services }, createBytes())).rejection).toBe(expectedRejection);
  });

  it('reports a full disk instead of notABackup', async () => {
    jest.spyOn(services.zipArchiver, 'extractFiles').mockRejectedValue(new Error('ENOSPC: no space left on device'));

    await expect(openZip({ services }, createBudgetZip())).rejects.toMatchObject({ code: 'diskFull' });
  });

  it('reads the time of a backup from its metadata', async () => {
    const { value: file } = await openZip(
      { services },
      createBudgetZip({ metadataJson: '{"backupCreatedAt":1800000000000}' }),
    );

    expect(file.createdAt).toBe(1_800_000_000_000);
  });

  it('dates an export of Actual by its last message', async () => {
    const databaseBytes = new BetterSqlite3(readFileSync(EMPTY_SNAPSHOT_PATH))
      .exec(
        `DELETE FROM messages_crdt;
        INSERT INTO messages_crdt VALUES (1, '2026-11-05T08:30:00.000Z-0000-0123456789abcdef', 'notes', 'a', 'note', 'S:')`,
      )
      .serialize();

    const { value: file } = await openZip({ services }, createBudgetZip({ databaseBytes }));

    expect(file.createdAt).toBe(Date.parse('2026-11-05T08:30Z'));
  });

  it.each([
    [{ isOk: true }, BACKUP_PASSWORD],
    [{ rejection: 'passwordRequired' }, 'wrong'],
    [{ rejection: 'passwordRequired' }, undefined],
  ])('returns %j for a protected zip and the password %s', async (expectedResult, password) => {
    await services.fileSystem.writeFile('db.sqlite', readFileSync(EMPTY_SNAPSHOT_PATH));
    await services.fileSystem.writeFile('metadata.json', Buffer.from('{}'));
    await services.zipArchiver.createZip(['db.sqlite', 'metadata.json'], 'protected.zip', BACKUP_PASSWORD);

    expect(await openBackupFile(services, 'protected.zip', password)).toMatchObject(expectedResult);
  });
});
