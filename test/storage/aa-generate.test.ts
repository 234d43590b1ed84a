import { unzipSync, zipSync } from 'fflate';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { approveAllPendingImports } from '../../src/core/imports/pending-import-commands';
import { insertPayee } from '../support/builders';
import { importBankRecords, readQuestions } from '../support/import-builders';
import { editTransaction } from '../support/transaction-builders';
import { startSampleClient } from './start-sample-client';
it('generates', async () => {
  const phone = { ...(await startSampleClient('format-1.zip')), accountId: 'b9b6cf47-fd12-4d33-a196-c226a7a63742' };
  editTransaction(phone.budget, '30540612-f53b-4b84-b74d-425cc829f70e', { payeeId: insertPayee(phone.budget, { name: 'Pine Florist' }) });
  await importBankRecords(phone, { transactionId: 'Q1', amount: '-18.50', date: '2027-01-05' }, ...Array.from({ length: 30 }, (_, i) => ({ transactionId: `T${i}`, amount: `-${i + 1}.00`, date: '2027-01-07' })));
  await approveAllPendingImports(phone.budget);
  expect(readQuestions(phone)).toHaveLength(1);
  rmSync('/tmp/sync/f2.sqlite', { force: true });
  phone.budget.database.runScript("VACUUM INTO '/tmp/sync/f2.sqlite'");
  const files = unzipSync(new Uint8Array(readFileSync(`${__dirname}/format-1.zip`)));
  files[Object.keys(files).find((name) => name.endsWith('db.sqlite'))] = new Uint8Array(readFileSync('/tmp/sync/f2.sqlite'));
  writeFileSync(`${__dirname}/format-2.zip`, zipSync(files, { level: 9 }));
});
