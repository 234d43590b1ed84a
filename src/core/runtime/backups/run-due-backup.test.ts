import BetterSqlite3 from 'better-sqlite3';
import { globSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  BACKUP_PASSWORD,
  chooseBackupDirectory,
  createOfflineRuntime,
  createStoredBudget,
  listOpenBudgetBackups,
  unpackZip,
} from '../../../../test/support/backup-fixtures';
import { insertPayee } from '../../../../test/support/builders';
import { insertTag } from '../../../../test/support/insert-tag';
import { receiveMessages } from '../../../../test/support/test-budget';
import { createTestDirectory, EMPTY_SNAPSHOT_PATH } from '../../../../test/support/test-paths';
import { writeRow } from '../../../../test/support/transaction-builders';
import { formatBackupFileName } from '../../sync/backups/backup-file-name';
import {
  BACKUP_DIRECTORY,
  BACKUP_INTERVAL_HOURS,
  BACKUP_KEEP_COUNT,
  LAST_BACKUP_RESULT,
  saveBackupPassword,
} from '../../sync/backups/backup-settings';
import { toCalendarDate } from '../../foundation/dates/calendar-date';
import { ERROR_LOG } from '../logging/error-log';
import { signOut } from '../lifecycle/sign-out';
import { setCopyProtection } from './backup-actions';
import { backUpNow, runDueBackup } from './run-due-backup';

async function createClient(options) {
  const storedBudget = await createStoredBudget(options);
  return { ...storedBudget, runtime: createOfflineRuntime(storedBudget) };
}

async function runBackupsOn(runtime, dates) {
  for (const date of dates) {
    runtime.services.clock.setToday(date);
    await backUpNow(runtime);
  }
}

async function listBackupDates(runtime) {
  return (await listOpenBudgetBackups(runtime)).map(({ createdAt }) => toCalendarDate(createdAt));
}

async function createAndUnpackBackup(runtime) {
  await backUpNow(runtime);
  const [backup] = await listOpenBudgetBackups(runtime);
  return unpackZip(await runtime.services.fileSystem.readFile(backup.path));
}

const getFailure = (runtime) => runtime.settings.getValue(LAST_BACKUP_RESULT).problem;

describe('the schedule', () => {
  it.each([
    { intervalHours: 24, elapsedHours: 23.9, expectedCount: 1 },
    { intervalHours: 24, elapsedHours: 24, expectedCount: 2 },
    { intervalHours: 6, elapsedHours: 7, expectedCount: 2 },
    { intervalHours: 0, elapsedHours: 1000, expectedCount: 1 },
    { intervalHours: 24, elapsedHours: -1000, expectedCount: 2 },
  ])(
    'has $expectedCount backups $elapsedHours hours after the first, at an interval of $intervalHours',
    async ({ intervalHours, elapsedHours, expectedCount }) => {
      const { runtime, services } = await createClient();
      await runDueBackup(runtime);
      runtime.settings.setValue(BACKUP_INTERVAL_HOURS, intervalHours);
      const laterTime = services.clock.getCurrentTime() + elapsedHours * 3_600_000;
      jest.spyOn(services.clock, 'getCurrentTime').mockReturnValue(laterTime);

      await runDueBackup(runtime);

      expect(await listOpenBudgetBackups(runtime)).toHaveLength(expectedCount);
    },
  );

  it('makes one backup for overlapping calls', async () => {
    const { runtime } = await createClient();

    await Promise.all([runDueBackup(runtime), runDueBackup(runtime)]);

    expect(await listOpenBudgetBackups(runtime)).toHaveLength(1);
  });

  it('keeps the newest backups', async () => {
    const { runtime } = await createClient();
    runtime.settings.setValue(BACKUP_KEEP_COUNT, 2);

    await runBackupsOn(runtime, ['2027-01-01', '2027-01-02', '2027-01-03']);

    expect(await listBackupDates(runtime)).toEqual(['2027-01-03', '2027-01-02']);
  });

  it('does not let a future-dated backup displace a new one', async () => {
    const { runtime } = await createClient();
    runtime.settings.setValue(BACKUP_KEEP_COUNT, 1);

    await runBackupsOn(runtime, ['2037-01-01', '2027-01-02']);

    expect(await listBackupDates(runtime)).toEqual(['2027-01-02']);
  });

  it('keeps the earlier backup and reports the failure when the disk is full', async () => {
    const { runtime, services } = await createClient();
    runtime.settings.setValue(BACKUP_KEEP_COUNT, 1);
    await runBackupsOn(runtime, ['2027-01-01']);
    jest.spyOn(services.zipArchiver, 'createZip').mockRejectedValue(new Error('No space left on device'));

    await runBackupsOn(runtime, ['2027-01-02']);

    expect(await listBackupDates(runtime)).toEqual(['2027-01-01']);
    expect(getFailure(runtime)).toBe('diskFull');
  });

  it('records the cause of a failure', async () => {
    const { runtime, services } = await createClient();
    jest.spyOn(services.zipArchiver, 'createZip').mockRejectedValue(new TypeError());

    await backUpNow(runtime);

    expect(runtime.diagnostics.getValue(ERROR_LOG)).toMatchObject([{ source: 'Backup', code: 'TypeError' }]);
  });

  it('never deletes a previous copy', async () => {
    const { runtime, services } = await createClient();
    const fileName = formatBackupFileName('Budget', Date.parse('2026-12-01T12:00'), { isPreviousCopy: true });
    await services.fileSystem.writeFile(`budgets/test/backups/${fileName}`, Uint8Array.of(1));
    runtime.settings.setValue(BACKUP_KEEP_COUNT, 1);

    await runBackupsOn(runtime, ['2027-01-01', '2027-01-02']);

    expect(await listBackupDates(runtime)).toEqual(['2027-01-02', '2026-12-01']);
  });
});

describe('the zip', () => {
  it('holds the database and metadata without a token or sync ids', async () => {
    const { runtime } = await createClient();

    const { entryNames, metadata } = await createAndUnpackBackup(runtime);

    expect(entryNames).toEqual(['db.sqlite', 'metadata.json']);
    expect(metadata).toEqual({
      id: expect.any(String),
      budgetName: 'Test Budget',
      encryptKeyId: null,
      resetClock: true,
      backupCreatedAt: expect.any(Number),
    });
  });

  it('has the tables, views and indexes of an official file, the UNIQUE index of tags included', async () => {
    const sql = "SELECT type, name FROM sqlite_master WHERE name NOT LIKE 'sqlite_stat%' ORDER BY name";
    const { runtime } = await createClient();

    const { selectRows } = await createAndUnpackBackup(runtime);

    expect(selectRows(sql)).toEqual(new BetterSqlite3(readFileSync(EMPTY_SNAPSHOT_PATH)).prepare(sql).all());
  });

  it('holds no bytes of the client tables in free pages', async () => {
    const { runtime, budget } = await createClient();
    budget.settings.setValue({ key: 'test' }, 'phone-only '.repeat(2000));

    const { databaseBytes } = await createAndUnpackBackup(runtime);

    expect(databaseBytes.toString('latin1').match(/client-only|client_|test-group/)).toBeNull();
  });

  it('includes an edit that has not been synced', async () => {
    const { runtime, budget } = await createClient();
    insertPayee(budget, { name: 'Bakery' });

    const { selectRows } = await createAndUnpackBackup(runtime);

    expect(selectRows('SELECT name FROM payees')).toEqual([{ name: 'Bakery' }]);
  });

  it('keeps the live row of two tags with the same name', async () => {
    const { runtime, budget } = await createClient();
    budget.database.runScript("INSERT INTO tags (id, tag, tombstone) VALUES ('a', 'work', 1), ('b', 'work', 0)");

    const { selectRows } = await createAndUnpackBackup(runtime);

    expect(selectRows('SELECT id FROM tags')).toEqual([{ id: 'b' }]);
  });

  it.each([
    ['a live location', {}, 45],
    ['a location that another device deleted', { tombstone: 1 }, null],
    ['a location without a payee', { payee_id: 'deleted-payee' }, null],
  ])('stores for %s (%j) the latitude %s', async (_title, values, latitude) => {
    const { runtime, budget } = await createClient();
    writeRow(budget, 'payee_locations', 'home', { payee_id: insertPayee(budget), latitude: 45, ...values });

    const { selectRows } = await createAndUnpackBackup(runtime);

    expect(selectRows('SELECT latitude FROM payee_locations')).toEqual([{ latitude }]);
  });

  it('keeps the color of a tag', async () => {
    const { runtime, budget } = await createClient();
    insertTag(budget, { name: 'work', color: '#112233' });

    const { selectRows } = await createAndUnpackBackup(runtime);

    expect(selectRows('SELECT tag, color FROM tags')).toEqual([{ tag: 'work', color: '#112233' }]);
  });

  it('keeps the latest value of a column that only a newer version of Actual has', async () => {
    const { runtime, budget } = await createClient();
    const cell = { dataset: 'payees', row: insertPayee(budget), column: 'website' };
    receiveMessages(budget, [
      { ...cell, timestamp: '2027-01-01T00:00:00.000Z-0000-0123456789abcdef', value: 'S:old' },
      { ...cell, timestamp: '2027-01-02T00:00:00.000Z-0000-0123456789abcdef', value: 'S:new' },
    ]);

    const { selectRows } = await createAndUnpackBackup(runtime);

    expect(selectRows('SELECT * FROM messages_pending')).toMatchObject([{ ...cell, value: 'S:new' }]);
  });

  it('is written without synchronous SQL, except for reading the schema and its added migrations', async () => {
    const { budget, services } = await createStoredBudget();
    const synchronousCalls = [];
    async function openSqliteConnection(databasePath) {
      const connection = await services.openSqliteConnection(databasePath);
      synchronousCalls.push(jest.spyOn(connection, 'prepareStatement').mock.calls);
      synchronousCalls.push(jest.spyOn(connection, 'runScript').mock.calls);
      return connection;
    }

    await backUpNow(createOfflineRuntime({ budget, services: { ...services, openSqliteConnection } }));

    const schemaQueryPattern = /^\s*SELECT [^;]+ FROM "?(sqlite_master|client_values|client_withheld_columns)/i;
    expect(synchronousCalls.flat(2).filter((sql) => !schemaQueryPattern.test(sql))).toEqual([]);
  });

  it.each([
    ['Our Budget', 'Our-Budget'],
    ['../a/b: "c"?', 'a-b-c'],
    ['Ngân sách', 'Ngân-sách'],
    ['💰', 'Budget'],
  ])('of the budget %s is named %s', (budgetName, expectedPrefix) => {
    const fileName = formatBackupFileName(budgetName, Date.parse('2027-01-15T09:41:00Z'));

    expect(fileName).toBe(`${expectedPrefix}_2027-01-15T09-41-00-000Z.zip`);
  });
});

describe('the backup directory', () => {
  it('receives the backups that were made before it was chosen', async () => {
    const { runtime } = await createClient();
    await runBackupsOn(runtime, ['2027-01-01', '2027-01-02']);

    const directory = await chooseBackupDirectory(runtime);

    expect(readdirSync(directory)).toHaveLength(2);
  });

  it('receives backups after a restart', async () => {
    const client = await createClient();
    const directory = await chooseBackupDirectory(client.runtime);

    await backUpNow(createOfflineRuntime(client));

    expect(readdirSync(directory)).toHaveLength(2);
  });

  it('loses only the files of this phone to pruning', async () => {
    const { runtime } = await createClient();
    runtime.settings.setValue(BACKUP_KEEP_COUNT, 1);
    const directory = await chooseBackupDirectory(runtime);
    const otherClientFileName = formatBackupFileName('Test Budget', 0);
    writeFileSync(path.join(directory, otherClientFileName), '');

    await backUpNow(runtime);

    const [backup] = await listOpenBudgetBackups(runtime);
    expect(readdirSync(directory)).toEqual([otherClientFileName, backup.fileName]);
  });

  it('keeps its files when another directory is chosen', async () => {
    const { runtime } = await createClient();
    const oldDirectory = await chooseBackupDirectory(runtime);

    const newDirectory = await chooseBackupDirectory(runtime);

    expect(readdirSync(oldDirectory).length).toBe(1);
    expect(readdirSync(newDirectory).length).toBe(1);
  });

  it('is reported when it is unwritable, and the internal copy is kept', async () => {
    const { runtime } = await createClient();
    rmSync(await chooseBackupDirectory(runtime), { recursive: true });

    await backUpNow(runtime);

    expect(getFailure(runtime)).toBe('directoryUnwritable');
    expect(await listOpenBudgetBackups(runtime)).toHaveLength(2);
  });

  it('receives the missing backup once it is writable', async () => {
    const { runtime } = await createClient();
    const directory = await chooseBackupDirectory(runtime, path.join(createTestDirectory(), 'offline'));
    mkdirSync(directory);

    await runDueBackup(runtime);

    expect(readdirSync(directory)).toHaveLength(1);
    expect(getFailure(runtime)).toBeNull();
  });
});

describe('the copy of an encrypted budget', () => {
  /** The WinZip AES extra field: id 0x9901, length 7, version, vendor "AE", and strength 3 for 256 bits. */
  const AES_256_FIELD_PATTERN = /019907000[12]00414503/;

  async function createProtectedClient() {
    const client = await createClient({ keyId: 'test-key' });
    await saveBackupPassword(client.services.secureStore, BACKUP_PASSWORD);
    return { ...client, directory: await chooseBackupDirectory(client.runtime) };
  }

  it('is not written until a password is set', async () => {
    const { runtime } = await createClient({ keyId: 'test-key' });

    const directory = await chooseBackupDirectory(runtime);

    expect(readdirSync(directory)).toEqual([]);
    expect(getFailure(runtime)).toBe('passwordRequired');
  });

  it('is an AES-256 zip', async () => {
    const { directory } = await createProtectedClient();

    expect(readFileSync(globSync(`${directory}/*`)[0], 'hex')).toMatch(AES_256_FIELD_PATTERN);
  });

  it('leaves no unpacked files on the phone', async () => {
    const { rootDirectory } = await createProtectedClient();

    expect(globSync('**/*.{sqlite,json}', { cwd: rootDirectory })).toEqual(['budgets/test/db.sqlite']);
  });

  it('is a plain zip when the user turns the password off', async () => {
    const { runtime, directory } = await createProtectedClient();

    await setCopyProtection(runtime, 'test-file', false);

    expect(unpackZip(readFileSync(globSync(`${directory}/*`)[0])).metadata.encryptKeyId).toBe('test-key');
  });

  it('replaces the plain zip when the user turns the password on again', async () => {
    const { runtime, directory } = await createProtectedClient();
    await setCopyProtection(runtime, 'test-file', false);

    await setCopyProtection(runtime, 'test-file', true);

    expect(readdirSync(directory)).toEqual([expect.stringMatching(/_protected\.zip$/)]);
  });
});

describe('sign-out', () => {
  it('erases a backup that is still being written', async () => {
    const { runtime, rootDirectory } = await createClient();

    await Promise.all([backUpNow(runtime), signOut(runtime)]);

    expect(readdirSync(`${rootDirectory}/budgets`)).toEqual([]);
  });

  it('erases the backup password', async () => {
    const { runtime, services } = await createClient();
    await saveBackupPassword(services.secureStore, BACKUP_PASSWORD);

    await signOut(runtime);

    expect([...services.secureStore.values]).toEqual([]);
  });

  it('forgets the backup directory and leaves its files', async () => {
    const { runtime } = await createClient();
    const directory = await chooseBackupDirectory(runtime);

    await signOut(runtime);

    expect(runtime.settings.getValue(BACKUP_DIRECTORY)).toBeNull();
    expect(readdirSync(directory)).toHaveLength(1);
  });
});
