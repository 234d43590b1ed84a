import { useRef } from 'react';
import { measureCategoryImpact } from '../../core/budget/measure-category-impact';
import type { Change } from '../../core/changes/change';
import { isCalendarDate, type CalendarDate } from '../../core/dates/calendar-date';
import { getMonth } from '../../core/dates/month';
import { useBudgetCommand } from '../../hooks/use-budget-command';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { DisplayPreferencesContext, useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { ImpactPopup } from './impact-popup';

/** `dates` are those of the rows that `command` writes, before and after. Returns whether it was committed. */
type RunClosingCommand = (description: string, dates: CalendarDate[], command: (change: Change) => void) => boolean;

/** Returns a function that commits a command, closes the editor, and shows the category impact above an Undo toast. */
export function useClosingCommand(hasUnsavedInput: boolean): RunClosingCommand {
  const { haptics } = useServices();
  const preferences = useDisplayPreferences();
  const currentMonth = getMonth(useToday());
  const runCommand = useBudgetCommand();
  const showUndoToast = useUndoToast();
  const closeEditor = useDiscardConfirmation(hasUnsavedInput);
  const isCommittedRef = useRef(false);

  return (description, dates, command) => {
    // Save still receives taps while the sheet closes.
    if (isCommittedRef.current) {
      return false;
    }
    const months = dates.filter(isCalendarDate).map(getMonth);
    const committedChange = runCommand(description, (change) =>
      measureCategoryImpact(change, months, () => command(change)),
    );
    if (committedChange === null) {
      return false;
    }
    isCommittedRef.current = true;
    closeEditor();
    const { historyEntryId, result: impacts } = committedChange;
    if (historyEntryId !== null) {
      haptics.playFeedback('success');
      const popup = impacts.length > 0 && (
        <DisplayPreferencesContext value={preferences}>
          <ImpactPopup impacts={impacts} currentMonth={currentMonth} />
        </DisplayPreferencesContext>
      );
      showUndoToast(description, historyEntryId, popup);
    }
    return true;
  };
}
