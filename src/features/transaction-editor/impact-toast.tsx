import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { CategoryImpact } from '../../core/domain/budget/measure-category-impact';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import type { Translator } from '../../core/foundation/i18n/translator';
import { describeChange, type ChangeDescription } from '../../core/storage/changes/change-description';
import type { CommittedChange } from '../../core/storage/changes/commit-change';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { DisplayPreferencesContext, useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useToday } from '../../hooks/runtime/use-today';
import { Chip } from '../../ui/controls/chip';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { FundingOffer } from './funding-offer';

/** More rows would not fit above the toast on a small screen. */
const MAX_ROW_COUNT = 8;
const MAX_LARGE_TEXT_ROW_COUNT = 2;

type ShowImpactToast = (
  description: ChangeDescription,
  committedChange: CommittedChange<CategoryImpact[]> | null,
) => void;

/** Returns a function that shows the category impact of `committedChange` above an Undo toast, if it wrote any row. */
export function useImpactToast(): ShowImpactToast {
  const t = useTranslator();
  const preferences = useDisplayPreferences();
  const { database } = useBudgetSession().budget;
  const today = useToday();
  const currentMonth = getMonth(today);
  const { showUndoToast } = useBudgetCommands();

  return (description, committedChange) => {
    if (committedChange === null || committedChange.historyEntryId === null) {
      return;
    }
    const income = committedChange.result.find(
      ({ isIncome, oldAmount, newAmount }) => isIncome && newAmount > oldAmount,
    );
    // A toast is rendered outside the budget's providers.
    const popup = committedChange.result.length > 0 && (
      <DisplayPreferencesContext value={preferences}>
        <ImpactPopup impacts={committedChange.result} currentMonth={currentMonth} />
        {income && (
          <FundingOffer
            database={database}
            month={income.month > currentMonth ? income.month : currentMonth}
            today={today}
          />
        )}
      </DisplayPreferencesContext>
    );
    showUndoToast(describeChange(t, description), committedChange.historyEntryId, popup);
  };
}

/** Shows the old and new balance of each category that a save affected. */
function ImpactPopup({ impacts, currentMonth }: { impacts: CategoryImpact[]; currentMonth: Month }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const maxRowCount = useIsLargeText() ? MAX_LARGE_TEXT_ROW_COUNT : MAX_ROW_COUNT;
  return (
    <View style={styles.popup}>
      {impacts.slice(0, maxRowCount).map((impact) => (
        <ImpactRow key={impact.month + impact.categoryId} impact={impact} showsMonth={impact.month !== currentMonth} />
      ))}
      {impacts.length > maxRowCount && (
        <Text variant="caption" color="textSecondary">
          {t('and {{count}} more', { count: impacts.length - maxRowCount, defaultValue_one: 'and {{count}} more' })}
        </Text>
      )}
    </View>
  );
}

function ImpactRow({ impact, showsMonth }: { impact: CategoryImpact; showsMonth: boolean }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const title = getImpactTitle(t, impact, showsMonth);
  const { categoryId, month, name, oldAmount, newAmount } = impact;
  const signColor = newAmount < 0 ? 'negative' : 'positive';
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={t('{{title}}, from {{oldAmount}} to {{newAmount}}', {
          title,
          oldAmount: describeAmount(oldAmount),
          newAmount: describeAmount(newAmount),
        })}
        style={[styles.fill, !isLargeText && styles.row]}
      >
        <Text variant="headline" numberOfLines={1} style={!isLargeText && styles.fill}>
          {title}
        </Text>
        <View style={[styles.row, isLargeText && styles.wrappingRow]}>
          <AmountText amount={oldAmount} variant="secondary" color="textSecondary" />
          <Icon source={ICONS.arrowForward} size={14} />
          <AmountText amount={newAmount} variant="headline" color={impact.isOwed ? 'text' : signColor} />
        </View>
      </View>
      {impact.isOverspent && !isHidden && (
        <Chip
          label={t('Cover')}
          aria-label={t('Cover {{name}}', { name })}
          onPress={() => router.navigate({ pathname: '/cover-overspending', params: { month, categoryId } })}
        />
      )}
    </View>
  );
}

function getImpactTitle(t: Translator, { name, month, isIncome }: CategoryImpact, showsMonth: boolean): string {
  if (!showsMonth) {
    return isIncome ? t('{{name}} received', { name }) : name;
  }
  const parameters = { name, month: formatMonth(t, month, 'shortMonthYear') };
  return isIncome ? t('{{name}} received in {{month}}', parameters) : t('{{name}} in {{month}}', parameters);
}

const useStyles = createStyles(() => ({
  popup: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap' },
  fill: { flex: 1 },
}));
