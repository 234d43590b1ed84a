import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { AppError } from '../../foundation/errors/app-error';
import { findQuestion, type ImportEntry, type PossibleMatch } from '../import-entry';
import { approveEntry } from '../pending-import-commands';
import { findPendingEntry } from '../queue/queries';
import { markMerged } from '../queue/transitions';

/** Answers Same Payment: pending import `importId` and its possible match become one transaction. */
export function confirmPossibleMatch(change: Change, importId: string): void {
  const { entry, question } = getQuestion(change.database, importId);
  if (question.kind === 'repeatedRecord') {
    markMerged(change.database, entry);
  } else {
    approveEntry(change, entry, question);
  }
}

/** Answers Keep Both: pending import `importId` becomes its own transaction, unless it has a further possible match. */
export function rejectPossibleMatch(change: Change, importId: string): void {
  const { entry, question } = getQuestion(change.database, importId);
  const possibleMatches = entry.possibleMatches.map((match) =>
    match === question ? { ...match, isRejected: true } : match,
  );
  approveEntry(change, { ...entry, possibleMatches });
}

function getQuestion(database: Database, importId: string): { entry: ImportEntry; question: PossibleMatch } {
  const entry = findPendingEntry(database, importId);
  const question = entry && findQuestion(entry);
  if (entry === null || question === null) {
    throw new AppError('rowDeleted', `importId ${importId} has no open question`);
  }
  return { entry, question };
}
