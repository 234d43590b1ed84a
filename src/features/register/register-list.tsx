import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ADD_BUTTON_CLEARANCE } from '../../components/transactions/add-transaction-button';
import {
  findPageStartDate,
  isRegisterFiltered,
  listRegisterTransactions,
  MAX_SEARCH_LENGTH,
  type RegisterItem,
  type RegisterFilter,
  type StatusFilter,
} from '../../core/domain/registers/list-register-transactions';
import type { LazyText } from '../../core/foundation/i18n/translator';
import type { Database } from '../../core/storage/database/database';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import type { Selection } from '../../hooks/input/use-selection';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { SelectionBar } from './selection-bar';
import { TransactionList } from './transaction-list';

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
 * Lists every match of a search or status filter, and otherwise the newest pages. A page ends at a date rather than at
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
  filter: RegisterFilter;
  selection: Selection;
  /** The number of matches replaces it while the list is filtered. */
  header?: ReactElement | null;
  showsRunningBalance?: boolean;
}

/** Shows the transactions of a register or a search, and the selection bar. */
export function RegisterList({
  filter,
  selection,
  header = null,
  showsRunningBalance,
}: RegisterListProps): ReactElement {
  const { result, error, loadNextPage } = useRegister(filter);
  const shownFilter = result?.filter ?? filter;
  const matches = isRegisterFiltered(shownFilter) ? result?.items : undefined;
  return (
    <>
      <TransactionList
        items={result?.items}
        error={error}
        filterKey={`${shownFilter.status}:${shownFilter.searchText}`}
        header={matches === undefined ? header : <MatchCount count={matches.length} />}
        emptyState={<RegisterEmptyState {...shownFilter} />}
        showsAccount={filter.accountId === null}
        showsRunningBalance={showsRunningBalance}
        selection={selection}
        bottomClearance={ADD_BUTTON_CLEARANCE}
        onEndReached={loadNextPage}
      />
      {selection.selectedIds !== null && <SelectionBar selection={selection} selectableItems={matches} />}
    </>
  );
}

function MatchCount({ count }: { count: number }): ReactElement | null {
  const t = useTranslator();
  return count === 0 ? null : (
    <Text variant="caption" color="textSecondary" aria-live="polite" style={{ paddingHorizontal: SPACING.lg }}>
      {t('{{count}} matches', { count, defaultValue_one: '{{count}} match' })}
    </Text>
  );
}

const NO_MATCH_HINTS: Record<StatusFilter, LazyText> = {
  all: (t) => t('Try a payee, category, note, #tag or amount.'),
  uncleared: (t) => t('Only uncleared transactions were searched.'),
  cleared: (t) => t('Only cleared transactions were searched.'),
  reconciled: (t) => t('Only reconciled transactions were searched.'),
  unreconciled: (t) => t('Only unreconciled transactions were searched.'),
};

const EMPTY_TITLES: Record<Exclude<StatusFilter, 'all'>, LazyText> = {
  uncleared: (t) => t('No uncleared transactions'),
  cleared: (t) => t('No cleared transactions'),
  reconciled: (t) => t('No reconciled transactions'),
  unreconciled: (t) => t('No unreconciled transactions'),
};

function RegisterEmptyState({ accountId, searchText = '', status = 'all' }: RegisterFilter): ReactElement {
  const t = useTranslator();
  const router = useRouter();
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
        message={NO_MATCH_HINTS[status](t)}
      />
    );
  }
  if (status !== 'all') {
    return <EmptyState title={EMPTY_TITLES[status](t)} />;
  }
  const openEditor = (): void =>
    router.navigate({ pathname: '/add-transaction', params: { accountId: accountId ?? undefined } });
  return (
    <EmptyState title={t('No transactions yet')} action={{ label: t('Add the First One'), onPress: openEditor }} />
  );
}
