import type { BrokenRow } from '../../core/sync/conflicts/broken-rows';
import { CONFLICT_NOTICES, type ConflictNotice } from '../../core/sync/conflicts/conflict-notices';
import { IGNORED_BROKEN_ROW_KEYS, scanBrokenRows } from '../../core/sync/conflicts/scan-broken-rows';
import { useStableBudgetScan } from '../data/use-budget-scan';
import { useBudgetSetting } from '../runtime/use-setting';

interface Conflicts {
  /** Undefined until the first scan has finished. */
  brokenRows: BrokenRow[] | undefined;
  notices: ConflictNotice[];
  conflictCount: number;
  ignoreRows: (rows: BrokenRow[]) => void;
  dismissNotices: (notices: ConflictNotice[]) => void;
}

/** Returns the broken rows and conflict notices that the user has neither ignored nor dismissed. */
export function useConflicts(): Conflicts {
  const [notices, setNotices] = useBudgetSetting(CONFLICT_NOTICES);
  const [ignoredKeys, setIgnoredKeys] = useBudgetSetting(IGNORED_BROKEN_ROW_KEYS);
  const brokenRows = useStableBudgetScan(scanBrokenRows, ignoredKeys).data;
  return {
    brokenRows,
    notices,
    conflictCount: notices.length + (brokenRows?.length ?? 0),
    ignoreRows: (rows) => setIgnoredKeys([...ignoredKeys, ...rows.map(({ key }) => key)]),
    dismissNotices: (dismissedNotices) => setNotices(notices.filter((notice) => !dismissedNotices.includes(notice))),
  };
}
