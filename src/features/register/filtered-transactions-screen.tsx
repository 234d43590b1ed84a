import { useState, type ReactElement } from 'react';
import { SyncBanner } from '../../components/status/sync-banner';
import { createDateConditions } from '../../core/domain/filters/create-conditions';
import { createFilter } from '../../core/domain/filters/filter';
import type { FilterFacet } from '../../core/domain/filters/filter-facets';
import { toRegisterFilter, type TransactionListFilter } from '../../core/domain/registers/list-filtered-transactions';
import { useBackButton } from '../../hooks/input/use-back-button';
import { useSelection } from '../../hooks/input/use-selection';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';
import { FilterBar } from './filter-bar';
import { ExportProgress, useListExport } from './list-export';
import { ListHeaderButtons } from './list-header-buttons';
import { RegisterList } from './register-list';
import { useListSearch } from './use-list-search';

interface FilteredTransactionsScreenProps {
  title: string;
  filter: TransactionListFilter;
}

/** Shows the transactions that match `filter`. Its dates become a chip that the user can change. */
export function FilteredTransactionsScreen({ title, filter }: FilteredTransactionsScreenProps): ReactElement {
  const t = useTranslator();
  const selection = useSelection();
  const [isSearching, setIsSearching] = useState(false);
  const { startDate, endDate, ...scope } = toRegisterFilter(filter);
  const search = useListSearch(scope, createFilter(createDateConditions({ startDate, endDate })));
  const listExport = useListExport(title, search.filter);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    search.setSearchText('');
  }

  useBackButton(toggleSearch, isSearching && selection.selectedIds === null);

  return (
    <>
      <ListHeaderButtons isSearching={isSearching} onToggleSearch={toggleSearch}>
        <IconButton label={t('Share CSV')} icon={ICONS.share} onPress={listExport.shareList} />
      </ListHeaderButtons>
      <SyncBanner />
      <FilterBar
        search={search}
        searchLabel={isSearching ? t('Search {{name}}', { name: title }) : undefined}
        hiddenFacets={listFixedFacets(filter)}
        hasSavedFilters={false}
      />
      <ExportProgress listExport={listExport} />
      <RegisterList search={search} selection={selection} />
    </>
  );
}

function listFixedFacets({ categoryId, payeeId, tag }: TransactionListFilter): FilterFacet[] {
  const values = { category: categoryId, payee: payeeId, tag };
  return (['category', 'payee', 'tag'] as const).filter((facet) => values[facet] !== undefined);
}
