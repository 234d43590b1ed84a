import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup } from '../support/register-cleanup';
import { createCsv } from '../support/statement-files';

function dumpStatement(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dump-statement-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'statement'), content);
  return spawnSync('npm', ['run', '-s', 'dump-statement', '--', path.join(directory, 'statement')], {
    encoding: 'utf8',
  });
}

describe('npm run dump-statement', () => {
  it('prints an interpretation for each possible answer', () => {
    const fields = { amount: -450, payee: 'Shop', notes: null, importedId: null, account: null };

    const { stdout } = dumpStatement(createCsv('03/04/2026,Shop,-4.50'));

    expect(JSON.parse(stdout)).toEqual({
      interpretations: [
        { transactions: [{ date: '2026-04-03', ...fields }] },
        { transactions: [{ date: '2026-03-04', ...fields }] },
      ],
    });
  });

  it('names the row of an unreadable amount, and exits with 1', () => {
    expect(dumpStatement(createCsv('2026-04-03,Shop,n/a'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'Row 2: the amount “n/a” can’t be read.\n',
    });
  });
});
