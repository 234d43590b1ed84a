import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { getNote } from '../../domain/preferences/notes';

/**
 * Every money move appends a line to the month note, so any later move would block its undo. When `rowChange` appended
 * lines that the note still has, the result's undo removes only those lines. Any other `rowChange` is returned as it is.
 */
export function rebaseNoteAppend(database: Database, rowChange: RowChange): RowChange {
  const [cell] = rowChange.cells;
  if (rowChange.table !== 'notes' || typeof cell?.value !== 'string') {
    return rowChange;
  }
  const prefix = cell.previousValue ? `${cell.previousValue}\n` : '';
  const currentText = getNote(database, rowChange.rowId);
  // The enclosing line breaks make the search match whole lines only.
  const currentLines = `\n${currentText}\n`;
  const appendedLines = `\n${cell.value.slice(prefix.length)}\n`;
  if (currentText === cell.value || !cell.value.startsWith(prefix) || !currentLines.includes(appendedLines)) {
    return rowChange;
  }
  const remainingText = currentLines.replace(appendedLines, '\n').slice(1, -1);
  return { ...rowChange, isInsert: false, cells: [{ ...cell, previousValue: remainingText, value: currentText }] };
}
