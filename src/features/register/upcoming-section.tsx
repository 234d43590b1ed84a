import { type } from 'arktype';
import { Fragment, useState, type ReactElement } from 'react';
import { ScheduledTransactionRow } from '../../components/transactions/scheduled-transaction-row';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { listUpcomingTransactions } from '../../core/domain/schedules/list-upcoming-transactions';
import type { Setting } from '../../core/storage/settings/settings-store';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Separator } from '../../ui/elements/separator';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const SHOW_UPCOMING: Setting<boolean> = { key: 'showUpcoming', schema: type('boolean'), defaultValue: true };

/** The section is part of the list's header and is not virtualized, so it grows one page at a time. */
const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** Shows the upcoming scheduled transactions of `accountId`, or of all accounts when it is null. */
export function UpcomingSection({ accountId }: { accountId: string | null }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const today = useToday();
  const names = useBudgetQuery(getDisplayNames);
  const transactions = useBudgetQuery(listUpcomingTransactions, today, accountId);
  const [isExpanded, setIsExpanded] = useSetting(SHOW_UPCOMING);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (transactions.length === 0) {
    return null;
  }
  const title = t('Upcoming ({{count}})', { count: transactions.length, defaultValue_one: 'Upcoming ({{count}})' });
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <Text variant="secondary" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <Icon source={isExpanded ? ICONS.chevronDown : ICONS.chevronForward} size={16} />
      </Touchable>
      {isExpanded &&
        transactions.slice(0, rowCount).map((transaction, index) => (
          <Fragment key={transaction.id}>
            <ScheduledTransactionRow
              transaction={transaction}
              names={names}
              today={today}
              showsAccount={accountId === null}
            />
            {index < transactions.length - 1 && <Separator />}
          </Fragment>
        ))}
      {isExpanded && transactions.length > rowCount && (
        <ListRow
          title={t('Show {{count}} More', {
            count: Math.min(PAGE_SIZE, transactions.length - rowCount),
            defaultValue_one: 'Show {{count}} More',
          })}
          titleColor="accent"
          accessory={null}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  heading: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  title: { flex: 1, fontWeight: '600' },
}));
