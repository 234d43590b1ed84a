import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { describeError } from '../../core/foundation/errors/describe-error';
import { isBudgetCurrency } from '../../core/imports/parse-decimal-amount';
import type { BankAccount } from '../../core/imports/sources/bank/bank-sync-client';
import { describeBankFailure } from '../../core/imports/sources/bank/describe-last-sync';
import { linkSimpleFinAccount, listLinkedAccounts } from '../../core/imports/sources/bank/linked-accounts';
import { getBankSyncServer } from '../../core/runtime/background/sync-banks';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { LinkTargetPicker } from './link-target-picker';

interface LinkBankAccountSheetProps {
  onLinked: (accountId: string) => void;
  onClose: () => void;
}

export function LinkBankAccountSheet({ onLinked, onClose }: LinkBankAccountSheetProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { runCommand } = useBudgetCommands();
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
    ? describeError(t, error)
    : data && data.status !== 'ok' && describeBankFailure(t, data, 'simpleFin');

  function linkAccount(bankAccount: BankAccount, accountId: string | null): void {
    const commit = runCommand({ type: 'linkBankAccount', name: bankAccount.name }, (change) =>
      linkSimpleFinAccount(change, bankAccount, accountId),
    );
    if (commit !== null) {
      onLinked(commit.result);
    }
  }

  return (
    <Sheet title={t('Link Account')} onClose={onClose} closeLabel={t('Done')}>
      <ScrollScreen>
        {isFetching && <ActivityIndicator accessible accessibilityLabel={t('Loading accounts')} size="large" />}
        {!isFetching && bankAccounts.length === 0 && (
          <EmptyState
            title={failureText ? t('Accounts couldn’t be loaded') : t('No accounts yet')}
            message={failureText || t('Connect a bank on the SimpleFIN Bridge website first.')}
            action={{ label: t('Try Again'), onPress: refetch }}
          />
        )}
        {bankAccounts.length > 0 && (
          <Section>
            {bankAccounts.map((account) => {
              const link = linkedAccounts.find(({ externalId }) => externalId === account.externalId);
              const currencyWarning =
                !isBudgetCurrency(account.currencyCode, currencyCode) &&
                t('In {{currencyCode}}, not converted', { currencyCode: account.currencyCode });
              return (
                <ListRow
                  key={account.externalId}
                  title={account.name}
                  subtitle={
                    link
                      ? t('Linked to {{name}}', { name: link.name })
                      : [account.bankName, currencyWarning].filter(Boolean).join(' · ')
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
