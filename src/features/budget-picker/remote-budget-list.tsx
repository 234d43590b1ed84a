import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../core/errors/describe-error';
import { getServerConnection, SERVER_PROFILE } from '../../core/runtime/server-profile';
import { listRemoteBudgets, type RemoteBudget } from '../../core/server/file-requests';
import { useRuntime } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { EmptyState } from '../../ui/empty-state';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function RemoteBudgetList({ onSelect }: { onSelect: (remoteBudget: RemoteBudget) => void }): ReactElement {
  const runtime = useRuntime();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const budgets = useQuery({
    queryKey: ['remoteBudgets', serverProfile],
    queryFn: async () => listRemoteBudgets(await getServerConnection(runtime)),
  });
  const retryAction = { label: 'Try Again', onPress: () => void budgets.refetch() };

  if (budgets.isPending) {
    return <ActivityIndicator aria-label="Loading budgets" />;
  }
  if (budgets.isError) {
    return (
      <EmptyState title="Couldn’t load your budgets" message={describeError(budgets.error)} action={retryAction} />
    );
  }
  if (budgets.data.length === 0) {
    return (
      <EmptyState
        title="No budgets yet"
        message="Create one in Actual’s web app, then come back."
        action={retryAction}
      />
    );
  }
  return (
    <Section footer={serverProfile?.serverUrl}>
      {budgets.data.map((remoteBudget) => (
        <ListRow
          key={remoteBudget.fileId}
          title={remoteBudget.name}
          subtitle={remoteBudget.keyId === null ? undefined : 'Encrypted'}
          icon={remoteBudget.keyId === null ? { ios: 'doc.text', material: 'description' } : ICONS.lock}
          onPress={() => onSelect(remoteBudget)}
        />
      ))}
    </Section>
  );
}
