/** SQLite has no boolean type. */
export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

interface Row {
  id: string;
}

interface DeletableRow extends Row {
  tombstone: Flag;
}

interface NamedRow extends DeletableRow {
  name: string | null;
}

interface SortedRow extends NamedRow {
  sort_order: number | null;
}

interface BudgetRow extends Row {
  month: number | null;
  category: string | null;
  amount: number | null;
  carryover: Flag;
  goal: number | null;
  long_goal: Flag | null;
}

/**
 * The tables and columns of Actual that this app uses. The first message for a row creates it, so any column without
 * a default can be null.
 */
export interface SyncedTables {
  accounts: SortedRow & {
    offbudget: Flag;
    closed: Flag;
    type: string | null;
    account_group_id: string | null;
    last_reconciled: string | null;
    /** The account's id at the bank sync provider. */
    account_id: string | null;
    account_sync_source: string | null;
    official_name: string | null;
    bank: string | null;
    balance_current: number | null;
    last_sync: string | null;
    bank_sync_status: string | null;
  };
  account_groups: SortedRow;
  banks: NamedRow & { bank_id: string | null };
  categories: SortedRow & {
    cat_group: string | null;
    is_income: Flag;
    hidden: Flag;
    goal_def: string | null;
    template_settings: string | null;
  };
  category_groups: SortedRow & { is_income: Flag; hidden: Flag };
  category_mapping: Row & { transferId: string | null };
  custom_reports: NamedRow &
    Record<'mode' | 'graph_type' | 'group_by' | 'balance_type' | 'interval' | 'sort_by', string | null> &
    Record<'start_date' | 'end_date' | 'date_range' | 'conditions' | 'conditions_op' | 'metadata', string | null> &
    Record<'date_static' | 'include_current' | 'trim_intervals', Flag> &
    Record<'show_empty' | 'show_offbudget' | 'show_hidden' | 'show_uncategorized', Flag>;
  dashboard: DeletableRow & {
    dashboard_page_id: string | null;
    type: string | null;
    x: number | null;
    y: number | null;
    width: number | null;
    height: number | null;
    meta: string | null;
  };
  /** Some files lack `sort_order`. See `hasPageOrder`. */
  dashboard_pages: SortedRow;
  notes: Row & { note: string | null };
  payees: NamedRow & { transfer_acct: string | null; favorite: Flag; learn_categories: Flag };
  payee_locations: DeletableRow & {
    payee_id: string | null;
    latitude: number | null;
    longitude: number | null;
    created_at: number | null;
  };
  payee_mapping: Row & { targetId: string | null };
  preferences: Row & { value: string | null };
  reflect_budgets: BudgetRow;
  rules: DeletableRow & {
    stage: string | null;
    conditions_op: string | null;
    conditions: string | null;
    actions: string | null;
  };
  schedules: SortedRow & {
    rule: string | null;
    completed: Flag;
    posts_transaction: Flag;
    custom_upcoming_length: string | null;
  };
  schedules_next_date: DeletableRow & {
    schedule_id: string | null;
    local_next_date: number | null;
    local_next_date_ts: number | null;
    base_next_date: number | null;
    base_next_date_ts: number | null;
  };
  tags: DeletableRow & { tag: string | null; color: string | null; description: string | null; hidden: Flag };
  transaction_filters: NamedRow & { conditions: string | null; conditions_op: string | null };
  transactions: DeletableRow & {
    acct: string | null;
    date: number | null;
    amount: number | null;
    /** The payee id. */
    description: string | null;
    category: string | null;
    notes: string | null;
    isParent: Flag;
    isChild: Flag;
    parent_id: string | null;
    transferred_id: string | null;
    cleared: Flag;
    reconciled: Flag;
    financial_id: string | null;
    imported_description: string | null;
    raw_synced_data: string | null;
    schedule: string | null;
    starting_balance_flag: Flag;
    sort_order: number | null;
    error: string | null;
  };
  zero_budgets: BudgetRow;
  zero_budget_months: Row & { buffered: number | null };
}

export type SyncedTableName = keyof SyncedTables;

export type BudgetTableName = 'zero_budgets' | 'reflect_budgets';

/** The tables whose rows are deleted with a tombstone. */
export type DeletableTableName = {
  [Table in SyncedTableName]: SyncedTables[Table] extends DeletableRow ? Table : never;
}[SyncedTableName];
