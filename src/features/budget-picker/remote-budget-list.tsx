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
import { useTranslator } from '../../ui/use-translator';

interface RemoteBudgetListProps {
  /** The request for all of the server's budgets. */
  query: UseQueryResult<RemoteBudget[]>;
  /** Those to list. */
  budgets: RemoteBudget[];
  onSelect: (remoteBudget: RemoteBudget) => void;
}

export function RemoteBudgetList({ query, budgets, onSelect }: RemoteBudgetListProps): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const retryAction = { label: t('Try Again'), onPress: () => void query.refetch() };
  const signInAction = { label: t('Sign In'), onPress: () => router.navigate('/connect') };

  if (query.isPending) {
    return <ActivityIndicator accessible accessibilityLabel={t('Loading budgets')} />;
  }
  if (query.isError) {
    return (
      <EmptyState
        title={t('Couldn’t check the server')}
        message={describeError(t, query.error)}
        action={requiresSignIn(query.error) ? signInAction : retryAction}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        title={t('No budgets on the server')}
        message={t('Start one here, or ask a budget’s owner to share it with you.')}
        action={{ label: t('Create a Budget'), onPress: () => router.navigate('/new-budget') }}
      />
    );
  }
  if (budgets.length === 0) {
    return null;
  }
  return (
    <Section title={t('On the Server')}>
      {budgets.map((remoteBudget) => (
        <ListRow
          key={remoteBudget.fileId}
          title={remoteBudget.name}
          subtitle={remoteBudget.keyId === null ? undefined : t('Encrypted')}
          icon={remoteBudget.keyId === null ? { ios: 'arrow.down.circle', material: 'download' } : ICONS.lock}
          onPress={() => onSelect(remoteBudget)}
        />
      ))}
    </Section>
  );
}
