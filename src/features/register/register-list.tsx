import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ADD_BUTTON_CLEARANCE } from '../../components/transactions/add-transaction-button';
import { formatCount } from '../../core/foundation/i18n/format-count';
import {
  isRegisterFiltered,
  MAX_SEARCH_LENGTH,
  type RegisterFilter,
} from '../../core/domain/transactions/list-register-transactions';
import type { Selection } from '../../hooks/input/use-selection';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { SelectionBar } from './selection-bar';
import { TransactionList } from './transaction-list';
import { useRegister } from './use-register';

interface RegisterListProps {
  filter: RegisterFilter;
  selection: Selection;
  /** The number of matches replaces it while the list is filtered. */
  header?: ReactElement | null;
  showsRunningBalance?: boolean;
}

/** The transactions of a register or a search, and the selection bar. */
export function RegisterList({
  filter,
  selection,
  header = null,
  showsRunningBalance,
}: RegisterListProps): ReactElement {
  const { result, error, loadNextPage } = useRegister(filter);
  const shownFilter = result?.filter ?? filter;
  const matches = isRegisterFiltered(shownFilter) ? result?.entries : undefined;
  return (
    <>
      <TransactionList
        entries={result?.entries}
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
      {selection.selectedIds !== null && <SelectionBar selection={selection} selectableEntries={matches} />}
    </>
  );
}

function MatchCount({ count }: { count: number }): ReactElement | null {
  return count === 0 ? null : (
    <Text variant="caption" color="textSecondary" aria-live="polite" style={{ paddingHorizontal: SPACING.lg }}>
      {formatCount(count, 'match', 'matches')}
    </Text>
  );
}

function RegisterEmptyState({ accountId, searchText = '', status = 'all' }: RegisterFilter): ReactElement {
  const router = useRouter();
  if (searchText.length > MAX_SEARCH_LENGTH) {
    return <EmptyState title="That search is too long" message={`Use ${MAX_SEARCH_LENGTH} characters or fewer.`} />;
  }
  if (searchText.trim() !== '') {
    const message =
      status === 'all' ? 'Try a payee, category, note, #tag or amount.' : `Only ${status} transactions were searched.`;
    return <EmptyState title={`No match for “${searchText.trim()}”`} message={message} />;
  }
  if (status !== 'all') {
    return <EmptyState title={`No ${status} transactions`} />;
  }
  const openEditor = (): void =>
    router.navigate({ pathname: '/add-transaction', params: { accountId: accountId ?? undefined } });
  return <EmptyState title="No transactions yet" action={{ label: 'Add the First One', onPress: openEditor }} />;
}
