import { useState } from 'react';
import type { Database } from '../../core/storage/database/database';
import {
  findPageStartDate,
  isRegisterFiltered,
  listRegisterTransactions,
  type RegisterEntry,
  type RegisterFilter,
} from '../../core/domain/transactions/list-register-transactions';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';

const FIRST_PAGE_ROW_COUNT = 100;
const NEXT_PAGE_ROW_COUNT = 1000;

export interface RegisterResult {
  entries: RegisterEntry[];
  /** The filter that produced `entries`. It lags behind the requested one during a scan. */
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
export function useRegister(filter: RegisterFilter): Register {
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
  if (result?.entries.length === 0 && !isPlaceholderData) {
    loadNextPage();
  }
  return { result, error, loadNextPage };
}

async function scanRegister(database: Database, signal: AbortSignal, filter: RegisterFilter): Promise<RegisterResult> {
  return { filter, entries: await listRegisterTransactions(database, signal, filter) };
}
