import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { isRecentInvocation } from '../../core/integrations/shortcuts/invocation';
import { useServices } from '../../hooks/runtime/use-services';

/** Opens Add Transaction for the iOS quick action and intent, also when one of them launched the app. */
export function QuickActionHandler(): null {
  const router = useRouter();
  const { invocationQueue, clock } = useServices();
  useEffect(() => {
    async function openRequestedForm(): Promise<void> {
      const requests = (await invocationQueue.listInvocations()).filter(({ name }) => name === 'openAddTransaction');
      await Promise.all(requests.map(({ id }) => invocationQueue.removeInvocation(id)));
      if (requests.some((request) => isRecentInvocation(request, clock.getCurrentTime()))) {
        router.navigate('/add-transaction');
      }
    }
    void openRequestedForm();
    return invocationQueue.subscribe(openRequestedForm);
  }, [invocationQueue, clock, router]);
  return null;
}
