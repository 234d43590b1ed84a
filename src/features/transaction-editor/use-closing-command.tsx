import { measureCategoryImpact, type CategoryImpact } from '../../core/domain/budget/measure-category-impact';
import type { Change } from '../../core/storage/changes/change';
import type { CommittedChange } from '../../core/storage/changes/commit-change';
import { isCalendarDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { getMonth } from '../../core/foundation/dates/month';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { DisplayPreferencesContext, useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoToast } from '../../hooks/data/use-undo-toast';
import { ImpactPopup } from './impact-popup';

/** `dates` are those of the rows that `command` writes, before and after. Returns whether it was committed. */
type RunClosingCommand = (description: string, dates: CalendarDate[], command: (change: Change) => void) => boolean;

/** Returns a function that commits a command, closes the editor, and shows the category impact above an Undo toast. */
export function useClosingCommand(hasUnsavedInput: boolean): RunClosingCommand {
  const preferences = useDisplayPreferences();
  const currentMonth = getMonth(useToday());
  const runCommand = useBudgetCommand();
  const showUndoToast = useUndoToast();
  const submitForm = useFormSubmission(hasUnsavedInput);

  function showImpact(
    { historyEntryId, result: impacts }: CommittedChange<CategoryImpact[]>,
    description: string,
  ): void {
    if (historyEntryId !== null) {
      const popup = impacts.length > 0 && (
        <DisplayPreferencesContext value={preferences}>
          <ImpactPopup impacts={impacts} currentMonth={currentMonth} />
        </DisplayPreferencesContext>
      );
      showUndoToast(description, historyEntryId, popup);
    }
  }

  return (description, dates, command) => {
    const months = dates.filter(isCalendarDate).map(getMonth);
    const closeAfterCommit = (commitCommand: () => CommittedChange<CategoryImpact[]> | null): boolean => {
      const committedChange = submitForm(commitCommand);
      if (committedChange !== null) {
        showImpact(committedChange, description);
      }
      return committedChange !== null;
    };
    return closeAfterCommit(() =>
      runCommand(
        description,
        (change) => measureCategoryImpact(change, months, () => command(change)),
        (confirmedChange) => closeAfterCommit(() => confirmedChange),
      ),
    );
  };
}
