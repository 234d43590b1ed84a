import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { CoverSourceList } from './cover-source-list';
import { useBudgetView } from './use-budget-view';

export function CoverOverbudgetedScreen({ month }: { month?: string }): ReactElement {
  const router = useRouter();
  const view = useBudgetView(month);
  const toBudget = view.envelope?.toBudget ?? 0;
  if (toBudget >= 0) {
    return <EmptyState title="Nothing is overbudgeted" />;
  }
  return (
    <CoverSourceList
      view={view}
      target={{ id: null, name: 'To Budget', balance: toBudget }}
      onCovered={() => router.back()}
    />
  );
}
