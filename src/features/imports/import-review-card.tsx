import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Change } from '../../core/changes/change';
import { formatDate, getMonthDayPattern, type DateFormat } from '../../core/dates/format-date';
import { dismissImportReview, type ImportReview } from '../../core/imports/import-reviews';
import { mergeDuplicateImport } from '../../core/imports/merge-duplicate-import';
import { mergeHold } from '../../core/imports/merge-hold';
import type { Amount } from '../../core/money/amount';
import { deleteTransaction } from '../../core/transactions/delete-transaction';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { useServices } from '../../hooks/use-services';
import { useSingleSave } from '../../hooks/use-single-save';
import { useUndoableCommand } from '../../hooks/use-undoable-command';
import { Button } from '../../ui/button';
import { createStyles } from '../../ui/create-styles';
import { Icon } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useDiscardImport } from './use-discard-import';

export function ImportReviewCard({ review }: { review: ImportReview }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const { haptics } = useServices();
  const runCommand = useUndoableCommand();
  const saveOnce = useSingleSave(() => haptics.playFeedback('success'));
  const resolveReview = (description: string, command: (change: Change) => void): void =>
    saveOnce(() => runCommand(description, command) !== null);
  const discardImport = useDiscardImport(resolveReview);
  const { formatAmount } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const { record, transaction, settlement, duplicate, isLocked } = review;
  const canMerge = settlement !== null || duplicate !== null;
  const merchant = record.merchant ?? (duplicate === null ? 'Pending charge' : 'Imported transaction');

  function getAction(): { label: string; onPress: () => void } {
    if (canMerge) {
      const mergeRecord = duplicate === null ? mergeHold : mergeDuplicateImport;
      return {
        label: 'Merge',
        onPress: () => resolveReview(`Merged ${merchant}`, (change) => mergeRecord(change, record.id)),
      };
    }
    if (transaction === null) {
      return { label: 'Discard', onPress: () => discardImport(record) };
    }
    if (isLocked || transaction.parentId !== null) {
      const transactionId = transaction.parentId ?? transaction.id;
      return {
        label: 'Edit',
        onPress: () => router.navigate({ pathname: '/edit-transaction', params: { transactionId } }),
      };
    }
    return {
      label: 'Delete',
      onPress: () => resolveReview(`Deleted ${merchant}`, (change) => deleteTransaction(change, transaction.id)),
    };
  }

  return (
    <Section>
      <View style={styles.card}>
        <View style={styles.heading}>
          <Icon source={ICONS.warning} color="warning" size={18} />
          <Text role="heading" variant="headline" numberOfLines={2} style={styles.title}>
            {merchant}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {describeReview(review, (amount) => formatAmount(Math.abs(amount ?? 0), { showSymbol: true }), dateFormat)}
        </Text>
        <View style={styles.actions}>
          <Button
            variant="plain"
            label={canMerge ? 'Keep Both' : 'Keep'}
            onPress={() => resolveReview(`Kept ${merchant}`, (change) => dismissImportReview(change, record.id))}
            style={styles.action}
          />
          <Button variant="secondary" {...getAction()} style={styles.action} />
        </View>
      </View>
    </Section>
  );
}

function describeReview(
  { record, transaction, settlement, duplicate, isLocked }: ImportReview,
  formatMagnitude: (amount?: Amount | null) => string,
  dateFormat: DateFormat,
): string {
  const amount = formatMagnitude(record.amount);
  const date = formatDate(record.date, getMonthDayPattern(dateFormat));
  if (duplicate !== null) {
    return `The transaction of ${formatMagnitude(transaction?.amount)} from ${date} is in the account twice. Two devices may have imported it.`;
  }
  if (isLocked) {
    return `It settled at ${amount}. The transaction stays at ${formatMagnitude(transaction?.amount)}, because a change would affect a reconciled balance or a split.`;
  }
  const hold = `The pending charge of ${amount} from ${date}`;
  return settlement === null
    ? `${hold} is no longer listed. It may have been released.`
    : `${hold} seems to have settled at ${formatMagnitude(settlement.amount)} on ${formatDate(settlement.date, getMonthDayPattern(dateFormat))}.`;
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: '48%' },
}));
