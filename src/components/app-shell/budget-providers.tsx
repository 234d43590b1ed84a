import { useEffect, type ReactElement, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { getDisplayPreferences } from '../../core/domain/preferences/get-display-preferences';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { BudgetSessionContext } from '../../hooks/runtime/use-budget-session';
import { DisplayPreferencesContext } from '../../hooks/data/use-display-preferences';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';

/** Provides the open budget. The key remounts every screen when it changes, so no state crosses budgets. */
export function BudgetProviders({ children }: { children: ReactNode }): ReactElement | null {
  const session = useRuntimeState((state) => state.session);
  return (
    session && (
      <BudgetSessionContext key={session.localBudget.directory} value={session}>
        <DisplayPreferencesProvider>{children}</DisplayPreferencesProvider>
      </BudgetSessionContext>
    )
  );
}

function DisplayPreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const [areBalancesHidden] = useSetting(HIDE_BALANCES);
  const preferences = useBudgetQuery(getDisplayPreferences, areBalancesHidden);
  // A toast keeps the amounts and the Undo action of the budget and format that it was created with.
  useEffect(() => () => void toast.dismiss(), [areBalancesHidden]);
  return <DisplayPreferencesContext value={preferences}>{children}</DisplayPreferencesContext>;
}
