import { useState } from 'react';
import { createFilter, type Filter } from '../../core/domain/filters/filter';
import { replaceFacetConditions } from '../../core/domain/filters/filter-facets';
import { listSavedFilters, type SavedFilter } from '../../core/domain/filters/saved-filters';
import { suggestFilters, type FilterSuggestion } from '../../core/domain/filters/suggest-filters';
import type { RegisterFilter } from '../../core/domain/registers/list-register-transactions';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useToday } from '../../hooks/runtime/use-today';
import { useTranslator } from '../../ui/use-translator';

/** What the user has typed and chosen above a transaction list. */
export interface ListSearch {
  searchText: string;
  setSearchText: (searchText: string) => void;
  chipFilter: Filter;
  setChipFilter: (chipFilter: Filter) => void;
  suggestions: FilterSuggestion[];
  /** Sets the chip of `suggestion`, and removes its words from the search text. */
  applySuggestion: (suggestion: FilterSuggestion) => void;
  /** Also null after another device has deleted it. */
  savedFilter: SavedFilter | null;
  setSavedFilterId: (savedFilterId: string | null) => void;
  /** Whether a chip differs from its initial value. */
  hasChangedChips: boolean;
  resetChips: () => void;
  /** The list's scope with all of the above. */
  filter: RegisterFilter;
}

/** Returns the search of a list. The user can narrow `scope`, and can replace `initialChipFilter`. */
export function useListSearch(scope: RegisterFilter, initialChipFilter?: Filter): ListSearch {
  const t = useTranslator();
  const [searchText, setSearchText] = useState('');
  const [editedChipFilter, setChipFilter] = useState<Filter | null>(null);
  const [savedFilterId, setSavedFilterId] = useState<string | null>(null);
  const savedFilter = useBudgetQuery(listSavedFilters).find(({ id }) => id === savedFilterId) ?? null;
  const suggestions = useBudgetQuery(suggestFilters, t, searchText, useToday());
  const chipFilter = editedChipFilter ?? initialChipFilter ?? createFilter([]);
  const filters = [...(scope.filters ?? []), chipFilter, ...(savedFilter?.filter ? [savedFilter.filter] : [])];
  const hasEditedChips = JSON.stringify(chipFilter.conditions) !== JSON.stringify(initialChipFilter?.conditions ?? []);

  function applySuggestion({ field, conditions, remainingText }: FilterSuggestion): void {
    setChipFilter(replaceFacetConditions(chipFilter, field, conditions));
    setSearchText(remainingText);
  }

  function resetChips(): void {
    setChipFilter(null);
    setSavedFilterId(null);
  }

  return {
    searchText,
    setSearchText,
    chipFilter,
    setChipFilter,
    suggestions,
    applySuggestion,
    savedFilter,
    setSavedFilterId,
    hasChangedChips: hasEditedChips || savedFilter !== null,
    resetChips,
    filter: { ...scope, searchText, filters },
  };
}
