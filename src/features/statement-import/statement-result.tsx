import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { sumClearedAfter } from '../../core/domain/accounts/reconcile-account';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { StatementCounts } from '../../core/imports/sources/statement/import-statement';
import type { AccountPlan, StatementPlan } from '../../core/imports/sources/statement/plan-statement-import';
import type { CommittedChange } from '../../core/storage/changes/commit-change';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { listPlanRecords } from './list-preview-items';

interface StatementResultProps {
  plan: StatementPlan;
  committedChange: CommittedChange<StatementCounts>;
}

export function StatementResult({ plan, committedChange }: StatementResultProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const undo = useExclusiveMutation({ mutationFn: useBudgetCommands().undoEntry });
  const { result, historyEntryId } = committedChange;
  return (
    <>
      {undo.data?.isOk ? (
        <ScrollScreen>
          <StatusSummary
            tone="accent"
            icon={ICONS.restore}
            title={t('Undone')}
            message={t('Your budget is as it was before this file.')}
          />
        </ScrollScreen>
      ) : (
        <ScrollScreen>
          <StatusSummary
            tone="positive"
            icon={ICONS.check}
            title={
              result.addedCount === 0
                ? t('No new transactions')
                : t('Added {{count}} transactions', {
                    count: result.addedCount,
                    defaultValue_one: 'Added {{count}} transaction',
                  })
            }
            message={describeMatches(t, listPlanRecords(plan, 'matched').length)}
          >
            {historyEntryId !== null && (
              <Button
                variant="plain"
                label={t('Undo')}
                isLoading={undo.isPending}
                onPress={() => undo.mutate(historyEntryId)}
              />
            )}
          </StatusSummary>
          {result.questionCount > 0 && (
            <Section footer={t('They count in no balance until you answer.')}>
              <ListRow
                title={t('Review {{count}} possible duplicates', {
                  count: result.questionCount,
                  defaultValue_one: 'Review {{count}} possible duplicate',
                })}
                icon={ICONS.inbox}
                onPress={() => router.dismissTo('/pending-imports')}
              />
            </Section>
          )}
          {plan.accountPlans.map((accountPlan) => (
            <ReconcileOffer key={accountPlan.download.accountId} accountPlan={accountPlan} />
          ))}
        </ScrollScreen>
      )}
      <SavePanel
        label={t('Done')}
        errorMessage={undo.data?.isOk === false ? undo.data.rejection : undefined}
        onSave={() => router.back()}
      />
    </>
  );
}

function describeMatches(t: Translator, count: number): string {
  return count === 0
    ? t('The file is imported.')
    : t('{{count}} were already in your budget.', { count, defaultValue_one: '{{count}} was already in your budget.' });
}

function ReconcileOffer({
  accountPlan: { download, closingBalance },
}: {
  accountPlan: AccountPlan;
}): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const account = useBudgetQuery(listAccounts).find(({ id }) => id === download.accountId);
  const laterAmount = useBudgetQuery(sumClearedAfter, download.accountId, download.endDate);
  const { formatAmount } = useMoneyFormatter();
  if (account === undefined || closingBalance === null) {
    return null;
  }
  return (
    <Section title={account.name}>
      <ListRow title={t('Closing Balance')} value={<AmountText amount={closingBalance} />} />
      <ListRow
        title={t('Cleared')}
        subtitle={
          laterAmount === 0 ? undefined : t('Includes {{amount}} dated later', { amount: formatAmount(laterAmount) })
        }
        value={<AmountText amount={account.clearedBalance} />}
      />
      <ListRow
        title={t('Reconcile')}
        titleColor="accent"
        aria-label={t('Reconcile {{name}}', { name: account.name })}
        onPress={() =>
          router.replace({ pathname: '/reconcile', params: { accountId: account.id, balance: closingBalance } })
        }
      />
    </Section>
  );
}
