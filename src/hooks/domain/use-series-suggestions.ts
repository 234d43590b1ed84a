import { detectRecurringSeries } from '../../core/planning/recurring/detect-recurring-series';
import {
  groupSuggestions,
  listSuggestions,
  type SuggestionGroups,
} from '../../core/planning/recurring/list-suggestions';
import { useBudgetQuery } from '../data/use-budget-query';
import { useBudgetScan } from '../data/use-budget-scan';
import { useToday } from '../runtime/use-today';

/** Detects recurring series in chunks. Tracking or ignoring one changes the result at once, before the next detection ends. */
export function useSeriesSuggestions(): SuggestionGroups & { isPending: boolean; error: Error | null } {
  const { data: allSeries = [], isPending, error } = useBudgetScan(detectRecurringSeries, useToday());
  return { ...groupSuggestions(useBudgetQuery(listSuggestions, allSeries)), isPending, error };
}
