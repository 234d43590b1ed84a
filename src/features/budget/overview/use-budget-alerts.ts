import type { Href } from 'expo-router';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { listOverspentCategories } from '../../../core/domain/budget/move-endpoints';
import { describeUnseenChanges } from '../../../core/domain/history/log/unseen-changes';
import {
  formatUncategorizedCount,
  summarizeUncategorizedTransactions,
} from '../../../core/domain/registers/uncategorized-transactions';
import { sumAmounts } from '../../../core/foundation/money/amount';
import { countPendingImports } from '../../../core/imports/pending-import-queries';
import type { MonthForecast } from '../../../core/planning/needs/calculate-month-forecast';
import { listShortfalls } from '../../../core/planning/needs/fund-needs';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useConflicts } from '../../../hooks/domain/use-conflicts';
import { useUnseenChanges } from '../../../hooks/domain/use-unseen-changes';
import { useTranslator } from '../../../ui/use-translator';
import type { TileTone } from './overview-tile';

/** A condition that needs attention, and the route that resolves it. */
interface BudgetAlert {
  id: string;
  tone: TileTone;
  title: string;
  /** The line under the title, such as an amount. Without it, that line is `actionLabel`. */
  detail?: string;
  actionLabel: string;
  href: Href;
}

/** Returns the alerts of `view` in display order. Hide Balances omits those that reveal the sign of an amount. */
export function useBudgetAlerts(view: BudgetView, forecast: MonthForecast | null): BudgetAlert[] {
  const t = useTranslator();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const { conflictCount } = useConflicts();
  const pendingImportCount = useBudgetQuery(countPendingImports);
  const uncategorized = useBudgetQuery(summarizeUncategorizedTransactions, view.month);
  const unseenChangesText = useBudgetQuery(describeUnseenChanges, t, useUnseenChanges());
  const overspentCategories = listOverspentCategories(view);
  const shortfalls = listShortfalls(view, forecast?.needs ?? []);
  const invalidTemplateCount = forecast?.invalidTemplateCount ?? 0;
  const toBudget = view.envelope?.toBudget ?? 0;
  const params = { month: view.month };
  const alerts: (BudgetAlert | false)[] = [
    conflictCount > 0 && {
      id: 'conflicts',
      tone: 'negative',
      title: t('{{count}} conflicts', { count: conflictCount, defaultValue_one: '{{count}} conflict' }),
      actionLabel: t('Review'),
      href: '/conflicts',
    },
    !isHidden &&
      toBudget < 0 && {
        id: 'overbudgeted',
        tone: 'negative',
        title: t('Overbudgeted'),
        detail: formatAmount(-toBudget),
        actionLabel: t('Cover'),
        href: { pathname: '/cover-overbudgeted', params },
      },
    !isHidden &&
      overspentCategories.length > 0 && {
        id: 'overspent',
        tone: 'negative',
        title: t('{{count}} overspent', { count: overspentCategories.length, defaultValue_one: '{{count}} overspent' }),
        detail: formatAmount(sumAmounts(overspentCategories, ({ balance }) => -balance)),
        actionLabel: t('Cover'),
        href: { pathname: '/cover-overspending', params },
      },
    !isHidden &&
      shortfalls.length > 0 && {
        id: 'underfunded',
        tone: 'warning',
        title: t('{{count}} underfunded', { count: shortfalls.length, defaultValue_one: '{{count}} underfunded' }),
        detail: formatAmount(sumAmounts(shortfalls, ({ amount }) => amount)),
        actionLabel: t('Fund'),
        href: { pathname: '/fund-month', params },
      },
    pendingImportCount > 0 && {
      id: 'pendingImports',
      tone: 'warning',
      title: t('{{count}} pending imports', {
        count: pendingImportCount,
        defaultValue_one: '{{count}} pending import',
      }),
      actionLabel: t('Review'),
      href: '/pending-imports',
    },
    uncategorized.count > 0 && {
      id: 'uncategorized',
      tone: 'warning',
      title: t('{{countText}} uncategorized', {
        count: uncategorized.count,
        countText: formatUncategorizedCount(uncategorized.count),
        defaultValue_one: '{{countText}} uncategorized',
      }),
      // As in the other alerts, spending has no sign.
      detail:
        uncategorized.amounts === null || isHidden
          ? undefined
          : formatAmount(Math.abs(uncategorized.amounts.total), { showPlusSign: uncategorized.amounts.total > 0 }),
      actionLabel: t('Review'),
      href: '/review-uncategorized',
    },
    invalidTemplateCount > 0 && {
      id: 'invalidTemplates',
      tone: 'warning',
      title: t('{{count}} templates skipped', {
        count: invalidTemplateCount,
        defaultValue_one: '{{count}} template skipped',
      }),
      actionLabel: t('Review'),
      href: { pathname: '/fund-month', params },
    },
    forecast?.isCleanupDue === true && {
      id: 'cleanup',
      tone: 'neutral',
      title: t('End of month'),
      actionLabel: t('Clean Up'),
      href: { pathname: '/fund-month', params: { ...params, method: 'cleanup' } },
    },
    unseenChangesText !== null && {
      id: 'unseenChanges',
      tone: 'neutral',
      title: unseenChangesText,
      actionLabel: t('Review'),
      href: { pathname: '/history', params: { view: 'new' } },
    },
  ];
  return alerts.filter((alert) => alert !== false);
}
