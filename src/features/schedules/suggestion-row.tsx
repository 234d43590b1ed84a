import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { getTransactionListHref } from '../../components/transactions/get-transaction-list-href';
import { PaymentRow } from '../../components/transactions/payment-row';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getPayeeTitle } from '../../core/domain/schedules/list-schedules';
import type { SeriesSuggestion } from '../../core/planning/recurring/list-suggestions';
import {
  ignoreSeries,
  restoreSuggestion,
  trackSeries,
  updateTrackedAmount,
} from '../../core/planning/recurring/series-commands';
import { formatScheduleTitle, type ScheduleTitle } from '../../core/storage/changes/titles/rule-titles';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Chip } from '../../ui/controls/chip';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeDates } from './describe-schedule';

const MIN_DETAILS_WIDTH = 100;

/** A recurring series with its actions. Tapping it opens the payee's transactions. */
export function SuggestionRow({ suggestion }: { suggestion: SeriesSuggestion }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { formatAmount } = useMoneyFormatter();
  const names = useBudgetQuery(getDisplayNames);
  const { payeeId, amount, amountCondition, recurrence, nextDate, priceRise } = suggestion.series;
  const title = suggestion.outdatedSchedule?.title ?? getPayeeTitle(names.payees[payeeId], amount);
  const name = formatScheduleTitle(t, title);
  return (
    <View>
      <PaymentRow
        title={name}
        subtitle={describeDates(t, recurrence, dateFormat)}
        amount={amount}
        isEstimate={amountCondition.op !== 'is'}
        status={{
          label: t('Next {{date}}', { date: formatShortDate(t, nextDate, today, dateFormat) }),
          tone: 'neutral',
        }}
        onPress={() => router.navigate(getTransactionListHref(name, { payeeId }))}
      />
      <View style={styles.footer}>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {t('{{amount}} a year', { amount: formatAmount(Math.abs(suggestion.yearlyAmount)) })}
          </Text>
          {priceRise && (
            <Text variant="caption" color="warning" style={styles.priceRise}>
              {t('Up from {{amount}} on {{date}}', {
                amount: formatAmount(-priceRise.previousAmount),
                date: formatShortDate(t, priceRise.date, today, dateFormat),
              })}
            </Text>
          )}
        </View>
        <SuggestionActions suggestion={suggestion} title={title} />
      </View>
    </View>
  );
}

function SuggestionActions({
  suggestion,
  title,
}: {
  suggestion: SeriesSuggestion;
  title: ScheduleTitle;
}): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { runUndoableCommand } = useBudgetCommands();
  const { series, outdatedSchedule, ignoreEntityIds } = suggestion;
  const name = formatScheduleTitle(t, title);
  if (ignoreEntityIds.length > 0) {
    return (
      <Chip
        label={t('Restore')}
        aria-label={`${t('Restore')}, ${name}`}
        onPress={() =>
          runUndoableCommand({ type: 'restoreSuggestion', title }, (change) => restoreSuggestion(change, suggestion))
        }
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Touchable
        aria-label={`${t('Ignore')}, ${name}`}
        onPress={() => runUndoableCommand({ type: 'ignoreSeries', title }, (change) => ignoreSeries(change, series))}
        style={styles.ignoreButton}
      >
        <Text variant="secondary" color="accent">
          {t('Ignore')}
        </Text>
      </Touchable>
      {outdatedSchedule === null ? (
        <Chip
          label={t('Track')}
          aria-label={`${t('Track')}, ${name}`}
          onPress={() => runUndoableCommand({ type: 'trackSeries', title }, (change) => trackSeries(change, series))}
        />
      ) : (
        <Chip
          label={t('Update')}
          aria-label={`${t('Update')}, ${name}`}
          onPress={() =>
            runUndoableCommand({ type: 'updateTrackedAmount', title }, (change) =>
              updateTrackedAmount(change, series, outdatedSchedule.id),
            )
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  details: { flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH },
  priceRise: { fontWeight: '600' },
  actions: { flexDirection: 'row', gap: SPACING.xs },
  ignoreButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
