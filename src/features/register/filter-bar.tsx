import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../components/filters/chip-row';
import { describeFacet, useFilterFormat } from '../../components/filters/describe-filter';
import { FilterChips } from '../../components/filters/filter-chips';
import type { FilterFacet } from '../../core/domain/filters/filter-facets';
import { Chip } from '../../ui/controls/chip';
import { SearchField } from '../../ui/controls/search-field';
import { ICONS } from '../../ui/elements/icons';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';
import { SavedFilterChip } from './saved-filter-chip';
import type { ListSearch } from './use-list-search';

interface FilterBarProps {
  search: ListSearch;
  /** Without it, there is no search field. */
  searchLabel?: string;
  hiddenFacets?: FilterFacet[];
  /** False for a list whose own conditions a saved filter would omit. */
  hasSavedFilters?: boolean;
}

/** The search field and the filter chips above a transaction list. */
export function FilterBar({ search, searchLabel, hiddenFacets, hasSavedFilters = true }: FilterBarProps): ReactElement {
  const readableWidth = useReadableWidth();
  return (
    <View style={readableWidth}>
      {searchLabel !== undefined && (
        <SearchField label={searchLabel} value={search.searchText} onChangeText={search.setSearchText} autoFocus />
      )}
      <SuggestedChips search={search} />
      <FilterChips filter={search.chipFilter} onChange={search.setChipFilter} hiddenFacets={hiddenFacets}>
        {hasSavedFilters && <SavedFilterChip search={search} />}
      </FilterChips>
    </View>
  );
}

/** Offers each typed comparison or date as a chip. */
function SuggestedChips({ search }: { search: ListSearch }): ReactElement | null {
  const t = useTranslator();
  const format = useFilterFormat();
  const { suggestions, applySuggestion } = search;
  return suggestions.length === 0 ? null : (
    <ChipRow>
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          label={describeFacet(t, suggestion.field, suggestion.conditions, format)}
          icon={ICONS.add}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
