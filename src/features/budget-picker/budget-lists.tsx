import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutRow, SignedInRow } from '../../components/status/sign-out-row';
import { toAppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import {
  LOCAL_BUDGETS,
  type MovedBudget,
  findMovedBudget,
  listDownloadableBudgets,
} from '../../core/runtime/local-budgets/local-budgets';
import { refreshRemoteBudgets, type BudgetChoice } from '../../core/runtime/lifecycle/open-budget';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { LocalBudgetRow } from './local-budget-row';
import { RemoteBudgetList } from './remote-budget-list';
import { isFromServer } from '../../core/runtime/budget-origin';

interface BudgetListsProps {
  previousChoice: BudgetChoice | undefined;
  /** Why the previous choice did not open. */
  openError: Error | null;
  onChoose: (choice: BudgetChoice) => void;
  onChooseMoved: (movedBudget: MovedBudget) => void;
}

/** Shows the budgets on the phone, which open without a network, and those that are only on the server. */
export function BudgetLists({ previousChoice, openError, onChoose, onChooseMoved }: BudgetListsProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const router = useRouter();
  const startupError = useRuntimeState((state) => state.startupError);
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [localBudgets] = useSetting(LOCAL_BUDGETS);
  const serverId = serverProfile?.serverId;
  const query = useQuery({
    queryKey: ['remoteBudgets', serverId],
    queryFn: () => refreshRemoteBudgets(runtime),
    enabled: serverProfile !== null,
  });
  const listing = { serverId, remoteBudgets: query.data ?? [], localBudgets };
  const isDamaged = toAppError(openError ?? startupError).code === 'corruptDatabase';
  const directory = previousChoice?.source === 'remote' ? undefined : previousChoice?.budget.directory;

  function chooseBudget(choice: BudgetChoice): void {
    const movedBudget = findMovedBudget(listing, choice.budget.fileId);
    if (movedBudget === null) {
      onChoose(choice);
    } else {
      onChooseMoved(choice.source === 'local' ? { ...movedBudget, localBudget: choice.budget } : movedBudget);
    }
  }

  return (
    <ScrollScreen
      refresh={query.isEnabled ? { refreshing: query.isRefetching, onRefresh: () => void query.refetch() } : {}}
    >
      {openError && <ErrorText message={describeError(t, openError)} />}
      {!openError && startupError && (
        <ErrorText
          message={t('Your last budget didn’t open. {{reason}}', { reason: describeError(t, startupError) })}
        />
      )}
      {isDamaged && (
        <Button
          label={t('Check & Repair')}
          onPress={() => router.navigate({ pathname: '/repair-budget', params: { directory } })}
        />
      )}
      {localBudgets.length > 0 && (
        <Section title={t('On This Phone')}>
          {localBudgets.map((budget) => (
            <LocalBudgetRow
              key={budget.directory}
              localBudget={budget}
              isFromOtherServer={!isFromServer(budget, serverId)}
              isMissingOnServer={query.isSuccess && !query.data.some(({ fileId }) => fileId === budget.fileId)}
              onPress={() => chooseBudget({ source: 'local', budget })}
            />
          ))}
        </Section>
      )}
      {serverProfile !== null && (
        <RemoteBudgetList
          query={query}
          budgets={listDownloadableBudgets(listing)}
          onSelect={(budget) => chooseBudget({ source: 'remote', budget })}
        />
      )}
      <Section>
        <ListRow title={t('New Budget')} icon={ICONS.add} onPress={() => router.navigate('/new-budget')} />
        <ListRow
          title={t('Restore from a Backup')}
          icon={ICONS.restore}
          onPress={() => router.navigate('/restore-backup')}
        />
      </Section>
      {serverProfile === null ? (
        <Section>
          <ListRow
            title={t('Connect to Your Server')}
            icon={ICONS.server}
            onPress={() => router.navigate('/connect')}
          />
        </Section>
      ) : (
        <Section>
          <ListRow
            title={t('Change Server')}
            subtitle={formatServerAddress(serverProfile.serverUrl)}
            icon={ICONS.server}
            onPress={() => router.navigate('/connect')}
          />
          <SignedInRow />
          <SignOutRow />
        </Section>
      )}
    </ScrollScreen>
  );
}
