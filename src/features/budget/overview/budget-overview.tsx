import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { getMonthNotePreview } from '../../../core/domain/budget/budget-notes';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import type { MonthForecast } from '../../../core/planning/needs/calculate-month-forecast';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { createMonthNotePrompt, type BudgetPrompt } from '../editing/budget-prompt-sheet';
import { CategoryFilterMenu } from '../filter/category-filter-views';
import { BudgetSummary } from './budget-summary';
import { CurrencyMismatchBanner } from './currency-mismatch-banner';
import { OverviewTile } from './overview-tile';
import { useBudgetAlerts } from './use-budget-alerts';

interface BudgetOverviewProps {
  view: BudgetView;
  forecast: MonthForecast | null;
  onOpenSummary: () => void;
  onPrompt: (prompt: BudgetPrompt) => void;
}

/**
 * The summary above the categories, and one row with the filter, the alerts and the month note. That row scrolls
 * horizontally, so an alert that appears moves no category. The filter and alerts remain when the Overview option is off.
 */
export function BudgetOverview({ view, forecast, onOpenSummary, onPrompt }: BudgetOverviewProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const [{ showsOverview }] = useSetting(VIEW_OPTIONS);
  const notePreview = useMoneyFormatter().maskText(useBudgetQuery(getMonthNotePreview, view.month));
  const alerts = useBudgetAlerts(view, forecast);

  return (
    <View style={styles.overview}>
      <CurrencyMismatchBanner />
      {showsOverview && <BudgetSummary view={view} onPress={onOpenSummary} />}
      <View style={styles.toolbar}>
        <CategoryFilterMenu />
        <ScrollView
          key={view.month}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
        >
          {alerts.map(({ id, tone, title, detail, actionLabel, href }) => (
            <OverviewTile
              key={id}
              tone={tone}
              title={title}
              detail={detail ?? actionLabel}
              aria-label={[title, detail, actionLabel].filter(Boolean).join(', ')}
              onPress={() => router.navigate(href)}
            />
          ))}
          {showsOverview && notePreview !== '' && (
            <OverviewTile
              tone="neutral"
              title={t('Month note')}
              detail={notePreview}
              aria-label={`${t('Month note')}, ${notePreview}`}
              onPress={() => onPrompt(createMonthNotePrompt(view.month))}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  overview: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginEnd: -SPACING.lg },
  tiles: { gap: SPACING.sm, paddingEnd: SPACING.lg },
}));
