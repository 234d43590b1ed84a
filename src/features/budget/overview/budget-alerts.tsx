import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { listOverspentCategories } from '../../../core/domain/budget/move-endpoints';
import {
  countUncategorizedTransactions,
  formatUncategorizedCount,
} from '../../../core/domain/registers/uncategorized-transactions';
import { countPendingImports } from '../../../core/imports/pending-import-queries';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useConflicts } from '../../../hooks/domain/use-conflicts';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';

/** A condition that needs attention, and the route that resolves it. */
interface BudgetAlert {
  id: string;
  tone: 'negative' | 'warning';
  text: string;
  actionLabel: string;
  href: Href;
}

/** Returns the alerts of `view` in display order. Hide Balances omits those that reveal the sign of an amount. */
export function useBudgetAlerts(view: BudgetView): BudgetAlert[] {
  const t = useTranslator();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const { conflictCount } = useConflicts();
  const pendingImportCount = useBudgetQuery(countPendingImports);
  const uncategorizedCount = useBudgetQuery(countUncategorizedTransactions);
  const overspentCount = listOverspentCategories(view).length;
  const toBudget = view.envelope?.toBudget ?? 0;
  const params = { month: view.month };
  const alerts: (BudgetAlert | false)[] = [
    conflictCount > 0 && {
      id: 'conflicts',
      tone: 'negative',
      text: t('{{count}} conflicts', { count: conflictCount, defaultValue_one: '{{count}} conflict' }),
      actionLabel: t('Review'),
      href: '/conflicts',
    },
    !isHidden &&
      toBudget < 0 && {
        id: 'overbudgeted',
        tone: 'negative',
        text: t('Overbudgeted by {{amount}}', { amount: formatAmount(-toBudget) }),
        actionLabel: t('Cover'),
        href: { pathname: '/cover-overbudgeted', params },
      },
    !isHidden &&
      overspentCount > 0 && {
        id: 'overspent',
        tone: 'negative',
        text: t('{{count}} overspent', { count: overspentCount, defaultValue_one: '{{count}} overspent' }),
        actionLabel: t('Cover'),
        href: { pathname: '/cover-overspending', params },
      },
    pendingImportCount > 0 && {
      id: 'pendingImports',
      tone: 'warning',
      text: t('{{count}} pending imports', { count: pendingImportCount, defaultValue_one: '{{count}} pending import' }),
      actionLabel: t('Review'),
      href: '/pending-imports',
    },
    uncategorizedCount > 0 && {
      id: 'uncategorized',
      tone: 'warning',
      text: t('{{countText}} uncategorized', {
        count: uncategorizedCount,
        countText: formatUncategorizedCount(uncategorizedCount),
        defaultValue_one: '{{countText}} uncategorized',
      }),
      actionLabel: t('Review'),
      href: '/review-uncategorized',
    },
  ];
  return alerts.filter((alert) => alert !== false);
}

export function AlertRow({ alert: { tone, text, actionLabel, href } }: { alert: BudgetAlert }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  return (
    <Touchable aria-label={`${text}, ${actionLabel}`} onPress={() => router.navigate(href)} style={styles.row}>
      <Icon source={tone === 'negative' ? ICONS.error : ICONS.warning} color={tone} size={18} />
      <View style={styles.texts}>
        <Text variant="secondary" color={tone} style={styles.text}>
          {text}
        </Text>
        <Text variant="secondary" color="accent">
          {actionLabel}
        </Text>
      </View>
      <Icon source={ICONS.chevronForward} size={16} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingStart: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  text: { maxWidth: '100%', fontWeight: '600' },
}));
