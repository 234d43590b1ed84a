import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { MenuButton } from '../../components/pickers/menu-button';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { getDebtItemTitle, getDebtorLabel, type Debt, type DebtItem } from '../../core/domain/debts/list-debts';
import {
  acceptRepaymentOffer,
  declineRepaymentOffer,
  type RepaymentOffer,
} from '../../core/domain/debts/repayment-offers';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Chip } from '../../ui/controls/chip';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { useRequestActions } from './use-request-actions';

interface DebtorRowProps {
  debt: Debt;
  onRecordRepayment: () => void;
  onWriteOff: () => void;
}

export function DebtorRow({ debt, onRecordRepayment, onWriteOff }: DebtorRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isHidden } = useMoneyFormatter();
  const requestActions = useRequestActions(debt);
  const name = getDebtorLabel(t, debt);
  const isOverpaid = debt.balance < 0;
  return (
    <View style={styles.block}>
      <View accessible role="heading" style={[styles.text, !isLargeText && styles.inlineHeading]}>
        <Text variant="title" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <AmountText amount={debt.balance} variant="title" showSymbol />
      </View>
      {isOverpaid && !isHidden && (
        <Text variant="secondary" color="warning" style={styles.text}>
          {t('You got back more than you were owed. If a repayment is listed twice, open it and delete it.')}
        </Text>
      )}
      <View style={styles.actions}>
        <View style={styles.chips}>
          {!isOverpaid && <Chip label={t('Record Repayment')} onPress={onRecordRepayment} />}
          <Chip label={isOverpaid ? t('Keep the Difference') : t('Write Off')} onPress={onWriteOff} />
        </View>
        {!isOverpaid && (
          <MenuButton
            label={t('Share a request with {{name}}', { name })}
            icon={ICONS.share}
            sections={[requestActions]}
          />
        )}
      </View>
    </View>
  );
}

export function RepaymentOfferRow({ offer }: { offer: RepaymentOffer }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { formatAmount } = useMoneyFormatter();
  const { runUndoableCommand } = useBudgetCommands();
  const { deposit, debtorName } = offer;
  const labels = getTransactionLabels(t, deposit, useBudgetQuery(getDisplayNames));
  const details = [labels.payee, formatShortDate(t, deposit.date, today, dateFormat), labels.account];
  const acceptOffer = (): unknown =>
    runUndoableCommand({ type: 'recordRepayment', name: debtorName }, (change) => acceptRepaymentOffer(change, offer));
  const declineOffer = (): unknown =>
    runUndoableCommand({ type: 'declineRepayment' }, (change) => declineRepaymentOffer(change, offer));
  return (
    <View style={[styles.block, styles.offer]}>
      <View accessible style={styles.text}>
        <Text variant="headline">
          {t('Is this deposit of {{amount}} a repayment?', { amount: formatAmount(deposit.amount) })}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.chips}>
        <Chip label={t('Use as Repayment')} icon={ICONS.check} onPress={acceptOffer} />
        <Chip label={t('Not This One')} onPress={declineOffer} />
      </View>
    </View>
  );
}

export function DebtItemRow({ item }: { item: DebtItem }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { maskText } = useMoneyFormatter();
  const details = [formatShortDate(t, item.date, today, dateFormat), maskText(unescapeNotes(item.notes))];
  return (
    <ListRow
      title={getDebtItemTitle(t, item)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={<AmountText amount={item.amount} color={item.amount < 0 ? 'positive' : 'text'} />}
      onPress={() => router.navigate({ pathname: '/edit-transaction', params: { transactionId: item.id } })}
    />
  );
}

const useStyles = createStyles((colors) => ({
  block: { paddingStart: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.xs },
  offer: { backgroundColor: colors.warningFill },
  text: { paddingEnd: SPACING.lg },
  inlineHeading: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  name: { flexShrink: 1 },
  actions: { flexDirection: 'row', paddingEnd: SPACING.xs },
  chips: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
