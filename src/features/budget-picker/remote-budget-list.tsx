import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../core/foundation/errors/describe-error';
import { requiresSignIn } from '../../core/foundation/errors/requires-sign-in';
import type { RemoteBudget } from '../../core/server/file-requests';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

interface RemoteBudgetListProps {
  /** The request for all of the server's budgets. */
  query: UseQueryResult<RemoteBudget[]>;
  /** Those to list. */
  budgets: RemoteBudget[];
  onSelect: (remoteBudget: RemoteBudget) => void;
}

export function RemoteBudgetList({ query, budgets, onSelect }: RemoteBudgetListProps): ReactElement | null {
  const router = useRouter();
  const retryAction = { label: 'Try Again', onPress: () => void query.refetch() };
  const signInAction = { label: 'Sign In', onPress: () => router.navigate('/connect') };

  if (query.isPending) {
    return <ActivityIndicator accessible accessibilityLabel="Loading budgets" />;
  }
  if (query.isError) {
    return (
      <EmptyState
        title="Couldn’t check the server"
        message={describeError(query.error)}
        action={requiresSignIn(query.error) ? signInAction : retryAction}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        title="No budgets on the server"
        message="Create one in Actual’s web app, or ask a budget’s owner to share it with you."
        action={retryAction}
      />
    );
  }
  if (budgets.length === 0) {
    return null;
  }
  return (
    <Section title="On the Server">
      {budgets.map((remoteBudget) => (
        <ListRow
          key={remoteBudget.fileId}
          title={remoteBudget.name}
          subtitle={remoteBudget.keyId === null ? undefined : 'Encrypted'}
          icon={remoteBudget.keyId === null ? { ios: 'arrow.down.circle', material: 'download' } : ICONS.lock}
          onPress={() => onSelect(remoteBudget)}
        />
      ))}
    </Section>
  );
}
