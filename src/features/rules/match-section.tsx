import { useState, type ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { formatDate } from '../../core/foundation/dates/format-date';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { listSplitIndexes } from '../../core/domain/rules/edit-actions';
import type { RuleDraft } from '../../core/domain/rules/rule';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import { listTransactionsById } from '../../core/domain/transactions/list-transactions-by-id';
import { scanRuleMatches } from '../../core/domain/transactions/scan-rule-matches';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useServices } from '../../hooks/runtime/use-services';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useApplyRule } from './use-apply-rule';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/** The saved transactions that meet the rule's conditions, and Apply to Existing. */
export function MatchSection({ rule }: { rule: RuleDraft }): ReactElement {
  const { confirmAction } = useServices().controls;
  const { progress, applyRule, stopApplying } = useApplyRule();

  async function confirmApply(transactionIds: string[]): Promise<void> {
    const countText = formatCount(transactionIds.length, 'transaction');
    const confirmation = rule.actions.some((action) => action.op === 'delete-transaction')
      ? { title: `Delete ${countText}?`, confirmLabel: 'Delete', isDestructive: true }
      : {
          title: `Apply to ${countText}?`,
          message: 'The rule’s values replace the ones they have now.',
          confirmLabel: 'Apply',
        };
    if (await confirmAction(confirmation)) {
      applyRule({ actions: rule.actions, transactionIds });
    }
  }

  // The preview is unmounted meanwhile, because each committed chunk would restart its scan.
  return progress === null ? (
    <MatchPreview rule={rule} onApply={confirmApply} />
  ) : (
    <Section title="Matching Transactions">
      <ListRow
        title={`Applying… ${Math.floor(progress * 100)}%`}
        accessory={<Button variant="plain" label="Stop" onPress={stopApplying} />}
      />
    </Section>
  );
}

interface MatchPreviewProps {
  rule: RuleDraft;
  onApply: (transactionIds: string[]) => void;
}

function MatchPreview({ rule: { conditions, conditionsOp, actions }, onApply }: MatchPreviewProps): ReactElement {
  const includesSplitLines = listSplitIndexes(actions).length === 0;
  const scan = useBudgetScan(scanRuleMatches, { conditions, conditionsOp, includesSplitLines });
  const matchIds = scan.data ?? [];
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const transactions = useBudgetQuery(listTransactionsById, matchIds.slice(0, rowCount));
  // During a scan `matchIds` may belong to earlier conditions, so it must not be applied.
  const isCurrent = scan.isSuccess && !scan.isPlaceholderData;
  const noMatchText = includesSplitLines ? 'No saved transaction matches.' : 'No unsplit transaction matches.';

  return (
    <Section
      title={
        isCurrent && matchIds.length > 0
          ? formatCount(matchIds.length, 'Matching Transaction')
          : 'Matching Transactions'
      }
    >
      {!isCurrent && <ListRow title={scan.isError ? 'The search failed.' : 'Searching…'} titleColor="textSecondary" />}
      {isCurrent && matchIds.length === 0 && <ListRow title={noMatchText} titleColor="textSecondary" />}
      {isCurrent && matchIds.length > 0 && actions.length > 0 && (
        <ListRow
          title="Apply to Existing"
          titleColor="accent"
          icon={ICONS.automation}
          accessory={null}
          onPress={() => onApply(matchIds)}
        />
      )}
      {transactions.map((transaction) => (
        <MatchRow key={transaction.id} transaction={transaction} />
      ))}
      {matchIds.length > rowCount && (
        <ListRow
          title="Show More"
          titleColor="accent"
          accessory={null}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}

function MatchRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { dateFormat } = useDisplayPreferences();
  const labels = getTransactionLabels(transaction, useBudgetQuery(getDisplayNames));
  const { maskText } = useMoneyFormatter();
  const { date, amount, notes } = transaction;
  return (
    <ListRow
      title={labels.payee}
      subtitle={[formatDate(date, dateFormat), labels.category, maskText(unescapeNotes(notes))]
        .filter(Boolean)
        .join(' · ')}
      value={<AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
    />
  );
}
