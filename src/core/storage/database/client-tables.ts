import type { Flag } from './synced-tables';

export interface LiveTransactionRow {
  id: string;
  accountId: string;
  /** `YYYYMMDD`. */
  date: number;
  amount: number;
  /** Resolved through `payee_mapping`. Null when the payee was deleted. */
  payeeId: string | null;
  /** Resolved through `category_mapping`. Null for a split parent and when the category was deleted. */
  categoryId: string | null;
  /** The raw columns. Filtering or grouping by them avoids one mapping lookup for each row. */
  unmappedPayeeId: string | null;
  unmappedCategoryId: string | null;
  notes: string | null;
  isParent: Flag;
  isChild: Flag;
  /** Meaningful only when `isChild` is 1. */
  parentId: string | null;
  transferId: string | null;
  isCleared: Flag;
  isReconciled: Flag;
  isStartingBalance: Flag;
  importedId: string | null;
  importedPayee: string | null;
  scheduleId: string | null;
  sortOrder: number | null;
}

/** The tables that `migrateClientSchema` adds to Actual's file. They are never synced. */
export interface ClientTables {
  client_live_transactions: LiveTransactionRow;
  client_sync_state: {
    file_id: string;
    group_id: string;
    key_id: string | null;
    budget_name: string;
    node_id: string;
    cursor: string;
    last_synced_at: number | null;
    server_time: number | null;
    clock_offset_ms: number;
  };
  client_outbox: { timestamp: string; history_id: number };
  client_withheld_columns: { table_name: string; column_name: string };
  client_history: {
    id: number;
    created_at: number;
    description: string;
    row_changes: string;
    is_undone: Flag;
    batch_id: number | null;
  };
  client_category_sums: { month: number; category_id: string; amount: number };
  client_account_sums: { account_id: string; balance: number; cleared_balance: number; leaf_balance: number };
  client_imports: {
    id: string;
    source: string;
    account_id: string | null;
    imported_id: string | null;
    date: string;
    amount: number | null;
    is_settled: Flag;
    details: string;
    status: 'queued' | 'saved' | 'merged' | 'discarded' | 'undone';
    has_question: Flag;
    review: 'missing' | 'locked' | 'dismissed' | null;
    transaction_id: string | null;
    sort_order: number;
    history_id: number | null;
    is_restored: Flag;
  };
  client_values: { key: string; value: string };
}
