import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { BankAccount } from '../../core/imports/sources/bank/bank-sync-client';
import { describeBankFailure } from '../../core/imports/sources/bank/describe-bank-failure';
import { isBudgetCurrency } from '../../core/imports/is-budget-currency';
import { linkSimpleFinAccount, listLinkedAccounts } from '../../core/imports/sources/bank/linked-accounts';
import { getBankSyncServer } from '../../core/runtime/background/sync-banks';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Sheet } from '../../ui/layout/sheet';
import { LinkTargetPicker } from './link-target-picker';

interface LinkBankAccountSheetProps {
  onLinked: (accountId: string) => void;
  onClose: () => void;
}

export function LinkBankAccountSheet({ onLinked, onClose }: LinkBankAccountSheetProps): ReactElement {
  const runtime = useRuntime();
  const session = useBudgetSession();
  const runCommand = useBudgetCommand();
  const { currencyCode } = useDisplayPreferences();
  const linkedAccounts = useBudgetQuery(listLinkedAccounts);
  const [selectedAccount, setSelectedAccount] = useState<BankAccount | null>(null);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['simpleFinAccounts', session.localBudget.directory],
    queryFn: async () =>
      runtime.services.bankSyncClient.listSimpleFinAccounts(await getBankSyncServer(runtime, session)),
  });
  const bankAccounts = data?.status === 'ok' ? data.accounts : [];
  const failureText = error
    ? describeError(error)
    : data && data.status !== 'ok' && describeBankFailure(data, 'simpleFin');

  function linkAccount(bankAccount: BankAccount, accountId: string | null): void {
    const commit = runCommand(`Linked ${bankAccount.name}`, (change) =>
      linkSimpleFinAccount(change, bankAccount, accountId),
    );
    if (commit !== null) {
      onLinked(commit.result);
    }
  }

  return (
    <Sheet title="Link Account" onClose={onClose} closeLabel="Done">
      <ScrollScreen>
        {isFetching && <ActivityIndicator accessible accessibilityLabel="Loading accounts" size="large" />}
        {!isFetching && bankAccounts.length === 0 && (
          <EmptyState
            title={failureText ? 'Accounts couldn’t be loaded' : 'No accounts yet'}
            message={failureText || 'Connect a bank on the SimpleFIN Bridge website first.'}
            action={{ label: 'Try Again', onPress: refetch }}
          />
        )}
        {bankAccounts.length > 0 && (
          <Section>
            {bankAccounts.map((account) => {
              const link = linkedAccounts.find(({ externalId }) => externalId === account.externalId);
              const currencyWarning =
                !isBudgetCurrency(account.currencyCode, currencyCode) && `In ${account.currencyCode}, not converted`;
              return (
                <ListRow
                  key={account.externalId}
                  title={account.name}
                  subtitle={
                    link ? `Linked to ${link.name}` : [account.bankName, currencyWarning].filter(Boolean).join(' · ')
                  }
                  value={account.balance !== null && <AmountText amount={account.balance} color="textSecondary" />}
                  onPress={link ? undefined : () => setSelectedAccount(account)}
                />
              );
            })}
          </Section>
        )}
      </ScrollScreen>
      {selectedAccount !== null && (
        <LinkTargetPicker
          excludedIds={linkedAccounts.map(({ accountId }) => accountId)}
          onSelect={(accountId) => linkAccount(selectedAccount, accountId)}
          onClose={() => setSelectedAccount(null)}
        />
      )}
    </Sheet>
  );
}
