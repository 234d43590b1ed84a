import type { ReactElement, ReactNode } from 'react';
import { getDisplayPreferences } from '../core/preferences/get-display-preferences';
import { HIDE_BALANCES } from '../core/settings/display-settings';
import { useBudgetQuery } from '../hooks/use-budget-query';
import { BudgetSessionContext } from '../hooks/use-budget-session';
import { DisplayPreferencesContext } from '../hooks/use-display-preferences';
import { useRuntimeState } from '../hooks/use-runtime';
import { useSetting } from '../hooks/use-setting';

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
  return <DisplayPreferencesContext value={preferences}>{children}</DisplayPreferencesContext>;
}
