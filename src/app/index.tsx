import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SERVER_PROFILE } from '../core/runtime/auth/server-profile';
import { useRuntimeState } from '../hooks/runtime/use-runtime';
import { useSetting } from '../hooks/runtime/use-setting';

export default function IndexRoute(): ReactElement {
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const [serverProfile] = useSetting(SERVER_PROFILE);
  if (hasOpenBudget) {
    return <Redirect href="/budget" />;
  }
  return <Redirect href={serverProfile === null ? '/connect' : '/budgets'} />;
}
