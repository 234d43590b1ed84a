import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { TransactionDetails } from '../../components/transactions/transaction-details';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import { approvePendingImport } from '../../core/imports/pending-import-commands';
import type { PendingImport } from '../../core/imports/pending-import-queries';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useServices } from '../../hooks/runtime/use-services';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { Banner } from '../../ui/feedback/banner';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { describeApprovalRejection, describeSource, getImportLabels, IMPORT_ICONS } from './describe-imports';

interface PendingImportRowProps {
  item: PendingImport;
  names: DisplayNames;
  onMapCard: () => void;
}

export function PendingImportRow({ item, names, onMapCard }: PendingImportRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const { haptics } = useServices();
  const { runUndoableCommand } = useBudgetCommands();
  const isLargeText = useIsLargeText();
  const { describeAmount, maskText, isHidden } = useMoneyFormatter();
  const { record, amount, notes, rejection } = item;
  const { payee, category, account, isUncategorized } = getImportLabels(t, item, names);
  const rejectionText = describeApprovalRejection(t, item, isHidden);
  const canMapCard = rejection === 'accountMissing' && record.card !== undefined;
  const label = [
    payee,
    amount !== null && describeAmount(amount),
    category,
    account,
    describeSource(t, record),
    maskText(unescapeNotes(notes)),
  ];

  function openEditor(): void {
    router.navigate({ pathname: '/edit-pending-import', params: { importId: record.id } });
  }

  function approveImport(): void {
    if (
      runUndoableCommand({ type: 'approveImport', name: payee }, (change) => approvePendingImport(change, record.id))
    ) {
      haptics.playFeedback('success');
    }
  }

  return (
    <>
      <View style={styles.row}>
        <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={openEditor} style={styles.content}>
          <View style={!isLargeText && styles.line}>
            <Text numberOfLines={1} style={styles.title}>
              {payee}
            </Text>
            {amount !== null && <AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
          </View>
          <TransactionDetails title={category} isUncategorized={isUncategorized} notes={notes} />
          <View style={styles.source}>
            <Icon source={IMPORT_ICONS[record.source]} size={13} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
              {describeSource(t, record)} · {account}
            </Text>
          </View>
        </Touchable>
        <IconButton
          label={t('Approve {{payee}}', { payee })}
          icon={ICONS.checkCircle}
          isDisabled={rejection !== null}
          onPress={approveImport}
        />
      </View>
      {rejectionText !== null && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={rejectionText}
          action={canMapCard ? { label: t('Map Card'), onPress: onMapCard } : { label: t('Fix'), onPress: openEditor }}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs, backgroundColor: colors.surface },
  content: { flex: 1, gap: 2, paddingStart: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
