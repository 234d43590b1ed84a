import { toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { createTranslator } from '../../src/core/foundation/i18n/translator';
import { describeSkippedRow } from '../../src/core/imports/sources/statement/describe-skipped-row';
import { readStatementBytes } from '../../src/core/imports/sources/statement/statement-file-source';
import { describeStatementError } from '../../src/core/imports/sources/statement/statement-error';
import { createStatementFileSource } from '../node/create-statement-file-source';
import { listInterpretations } from './list-interpretations';

const t = createTranslator({ languageTag: 'en-US', uses24HourClock: false });

async function dumpStatement(filePath: string): Promise<void> {
  const bytes = await readStatementBytes(createStatementFileSource(), filePath);
  const statements = listInterpretations(bytes, toCalendarDate(Date.now()));
  const interpretations = statements.map(({ transactions }) => ({
    transactions: transactions.map(({ date, amount, payee, notes, importedId, account }) => ({
      date,
      amount,
      payee,
      notes,
      importedId,
      account: account || null,
    })),
  }));
  statements[0]?.skippedRows.forEach((row) => console.error(`Skipped. ${describeSkippedRow(t, row)}`));
  console.log(JSON.stringify({ interpretations }));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const [filePath, ...otherArguments] = process.argv.slice(2);
if (filePath === undefined || otherArguments.length > 0) {
  reportFailure('Usage: npm run -s dump-statement -- FILE');
} else {
  dumpStatement(filePath).catch((error: unknown) => reportFailure(describeStatementError(t, error)));
}
