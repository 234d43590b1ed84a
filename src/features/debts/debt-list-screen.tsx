import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { findCategory } from '../../core/domain/categories/list-category-groups';
import { getOwedCategoryId } from '../../core/domain/categories/owed-category';
import { listDebts, type Debt, type DebtItem } from '../../core/domain/debts/list-debts';
import { getOfferId, listRepaymentOffers, type RepaymentOffer } from '../../core/domain/debts/repayment-offers';
import { sumAmounts, type Amount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SectionRow } from '../../ui/lists/section';
import { VirtualList } from '../../ui/lists/virtual-list';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { DebtItemRow, DebtorRow, RepaymentOfferRow } from './debt-rows';
import { RepaymentSheet, WriteOffPicker } from './debt-sheets';

type RowContent =
  { type: 'debtor'; debt: Debt } | { type: 'offer'; offer: RepaymentOffer } | { type: 'item'; item: DebtItem };

/** `index` and `rowCount` locate the row in the card of its debtor. */
type Row = RowContent & { key: string; index: number; rowCount: number };

export function DebtListScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const refresh = useSyncRefresh();
  const debts = useBudgetQuery(listDebts);
  const offers = useBudgetQuery(listRepaymentOffers, useToday());
  const [sheet, setSheet] = useState<{ type: 'repayment' | 'writeOff'; debtorId: string | null } | null>(null);
  const sheetDebt = debts.find(({ debtorId }) => debtorId === sheet?.debtorId);
  const closeSheet = (): void => setSheet(null);
  // Another device can settle the debt while its sheet is open.
  if (sheet !== null && sheetDebt === undefined) {
    closeSheet();
  }

  function renderContent(row: Row): ReactElement {
    switch (row.type) {
      case 'debtor':
        return (
          <DebtorRow
            debt={row.debt}
            onRecordRepayment={() => setSheet({ type: 'repayment', debtorId: row.debt.debtorId })}
            onWriteOff={() => setSheet({ type: 'writeOff', debtorId: row.debt.debtorId })}
          />
        );
      case 'offer':
        return <RepaymentOfferRow offer={row.offer} />;
      case 'item':
        return <DebtItemRow item={row.item} />;
    }
  }

  return (
    <>
      <VirtualList
        {...refresh}
        data={debts.flatMap((debt) => listRows(debt, offers))}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          debts.length === 0 ? null : <DebtTotal total={sumAmounts(debts, ({ balance }) => balance)} />
        }
        ListEmptyComponent={
          <EmptyState
            title={t('Nobody owes you anything')}
            message={t('When you pay for someone, open the purchase and tap Owed to Me.')}
          />
        }
        renderItem={({ item: row }) => (
          <View style={row.index === 0 && styles.firstRow}>
            <SectionRow index={row.index} rowCount={row.rowCount}>
              {renderContent(row)}
            </SectionRow>
          </View>
        )}
      />
      {sheetDebt && sheet?.type === 'repayment' && <RepaymentSheet debt={sheetDebt} onClose={closeSheet} />}
      {sheetDebt && sheet?.type === 'writeOff' && <WriteOffPicker debt={sheetDebt} onClose={closeSheet} />}
    </>
  );
}

/** Returns the rows of one card: the debtor, the offers for that debtor, and the items, newest first. */
function listRows(debt: Debt, offers: RepaymentOffer[]): Row[] {
  const rows = [
    { type: 'debtor' as const, key: String(debt.debtorId), debt },
    ...offers
      .filter(({ debtorId }) => debtorId === debt.debtorId)
      .map((offer) => ({ type: 'offer' as const, key: getOfferId(offer), offer })),
    ...debt.items.map((item) => ({ type: 'item' as const, key: item.id, item })).reverse(),
  ];
  return rows.map((row, index) => ({ ...row, index, rowCount: rows.length }));
}

function DebtTotal({ total }: { total: Amount }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const category = findCategory(useBudgetMonth().groups, useBudgetQuery(getOwedCategoryId));
  return (
    <View accessible style={styles.total}>
      <AmountText amount={total} variant="display" showSymbol />
      {category !== null && category.balance !== -total && !isHidden && (
        <Text variant="caption" color="textSecondary">
          {t(
            'The Budget tab shows {{amount}}. It includes money budgeted to the category, and leaves out later months and whatever didn’t roll over.',
            { amount: formatAmount(category.balance) },
          )}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  total: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  firstRow: { paddingTop: SPACING.lg },
}));
