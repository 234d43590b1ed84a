import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { describeFacet, useFilterFormat } from '../../components/filters/describe-filter';
import { ADD_BUTTON_CLEARANCE } from '../../components/transactions/add-transaction-button';
import { MAX_SEARCH_LENGTH } from '../../core/domain/filters/suggest-filters';
import {
  findPageStartDate,
  isRegisterFiltered,
  listRegisterTransactions,
  type RegisterItem,
  type RegisterFilter,
} from '../../core/domain/registers/list-register-transactions';
import type { Database } from '../../core/storage/database/database';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import type { Selection } from '../../hooks/input/use-selection';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';
import { MatchSummary } from './match-summary';
import { SelectionBar } from './selection-bar';
import { TransactionList } from './transaction-list';
import type { ListSearch } from './use-list-search';

const FIRST_PAGE_ROW_COUNT = 100;
const NEXT_PAGE_ROW_COUNT = 1000;

interface RegisterResult {
  items: RegisterItem[];
  /** The filter that produced `items`. It lags behind the requested one during a scan. */
  filter: RegisterFilter;
}

interface Register {
  result: RegisterResult | undefined;
  error: Error | null;
  loadNextPage: () => void;
}

/**
 * Lists every match of a search or filter, and otherwise the newest pages. A page ends at a date rather than at
 * a row count, so that transactions from a sync never push the visible rows out of the list.
 */
function useRegister(filter: RegisterFilter): Register {
  const { database } = useBudgetSession().budget;
  const [pageStartDate, setPageStartDate] = useState(() =>
    findPageStartDate(database, filter.accountId, FIRST_PAGE_ROW_COUNT),
  );
  const startDate = isRegisterFiltered(filter) ? undefined : pageStartDate;
  const { data: result, error, isPlaceholderData } = useBudgetScan(scanRegister, { ...filter, startDate });

  function loadNextPage(): void {
    if (startDate !== undefined) {
      setPageStartDate(findPageStartDate(database, filter.accountId, NEXT_PAGE_ROW_COUNT, startDate));
    }
  }

  // An empty list never reports its end, which matters when every loaded row was deleted at once.
  if (result?.items.length === 0 && !isPlaceholderData) {
    loadNextPage();
  }
  return { result, error, loadNextPage };
}

async function scanRegister(database: Database, signal: AbortSignal, filter: RegisterFilter): Promise<RegisterResult> {
  return { filter, items: await listRegisterTransactions(database, signal, filter) };
}

interface RegisterListProps {
  search: ListSearch;
  selection: Selection;
  /** Comes before the count and the total of a filtered list. */
  header?: ReactElement | null;
  showsRunningBalance?: boolean;
}

/** Shows the transactions of a register, a search or a link, and the selection bar. */
export function RegisterList({ search, selection, header, showsRunningBalance }: RegisterListProps): ReactElement {
  const { result, error, loadNextPage } = useRegister(search.filter);
  const shownFilter = result?.filter ?? search.filter;
  const matches = isRegisterFiltered(shownFilter) ? result?.items : undefined;
  return (
    <>
      <TransactionList
        items={result?.items}
        error={error}
        filterKey={JSON.stringify([shownFilter.searchText, shownFilter.filters])}
        header={
          <>
            {header}
            {matches !== undefined && matches.length > 0 && (
              <MatchSummary items={matches} filter={shownFilter} search={search} isHeadline={header === undefined} />
            )}
          </>
        }
        emptyState={<RegisterEmptyState filter={shownFilter} search={search} />}
        showsAccount={shownFilter.accountId === null}
        showsRunningBalance={showsRunningBalance}
        selection={selection}
        bottomClearance={ADD_BUTTON_CLEARANCE}
        onEndReached={loadNextPage}
      />
      {selection.selectedIds !== null && <SelectionBar selection={selection} selectableItems={matches} />}
    </>
  );
}

function RegisterEmptyState({ filter, search }: { filter: RegisterFilter; search: ListSearch }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { accountId, searchText = '' } = filter;
  const format = useFilterFormat();
  const dateSuggestion = search.suggestions.find(({ field }) => field === 'date');
  const dateAction = dateSuggestion && {
    label: t('Show {{period}}', { period: describeFacet(t, 'date', dateSuggestion.conditions, format) }),
    onPress: () => search.applySuggestion(dateSuggestion),
  };
  const resetAction = search.hasChangedChips ? { label: t('Reset Filters'), onPress: search.resetChips } : undefined;
  if (searchText.length > MAX_SEARCH_LENGTH) {
    return (
      <EmptyState
        title={t('That search is too long')}
        message={t('Use {{maxLength}} characters or fewer.', { maxLength: MAX_SEARCH_LENGTH })}
      />
    );
  }
  if (searchText.trim() !== '') {
    return (
      <EmptyState
        title={t('No match for “{{text}}”', { text: searchText.trim() })}
        message={t('Try a payee, category, note or #tag, or an amount such as 12, >100 or 50-100.')}
        action={dateAction ?? resetAction}
      />
    );
  }
  if (isRegisterFiltered(filter)) {
    return <EmptyState title={t('No transactions')} action={resetAction} />;
  }
  const openEditor = (): void =>
    router.navigate({ pathname: '/add-transaction', params: { accountId: accountId ?? undefined } });
  return (
    <EmptyState title={t('No transactions yet')} action={{ label: t('Add the First One'), onPress: openEditor }} />
  );
}
