import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useRuntimeState } from '../hooks/runtime/use-runtime';
import { useIsFirstRun } from '../features/first-run/use-is-first-run';

export default function IndexRoute(): ReactElement {
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const isFirstRun = useIsFirstRun();
  if (hasOpenBudget) {
    return <Redirect href="/budget" />;
  }
  return <Redirect href={isFirstRun ? '/welcome' : '/budgets'} />;
}
