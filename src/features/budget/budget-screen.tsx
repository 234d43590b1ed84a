import { Stack, useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { MonthHeader } from '../../components/pickers/month-header';
import { FundingRunBanner } from '../../components/status/funding-run-banner';
import { SyncBanner } from '../../components/status/sync-banner';
import { AddTransactionButton } from '../../components/transactions/add-transaction-button';
import { getMonthRange } from '../../core/domain/budget/month-range';
import { COLLAPSED_GROUP_IDS, VIEW_OPTIONS } from '../../core/domain/budget/view-settings';
import { findCategory } from '../../core/domain/categories/list-category-groups';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { SplitView } from '../../ui/layout/split-view';
import { useWindowClass } from '../../ui/theme/use-window-class';
import { useTranslator } from '../../ui/use-translator';
import { AssignPanel } from './assign/assign-panel';
import { useAssignPanel } from './assign/use-assign-panel';
import { BudgetActionsMenu } from './budget-actions-menu';
import { BudgetDetailPane } from './budget-detail-pane';
import { BudgetPromptSheet, type BudgetPrompt } from './editing/budget-prompt-sheet';
import { NoMatchingCategories } from './filter/category-filter-views';
import { useCategoryPredicate } from './filter/use-category-filter';
import { BudgetList } from './list/budget-list';
import { findNextCategoryId, listBudgetRows, type BudgetRowActions } from './list/budget-rows';
import { useHasAmountColumns } from './list/use-has-amount-columns';
import { BudgetOverview } from './overview/budget-overview';
import { CategoryMenuSheet, GroupMenuSheet } from './row-menu-sheets';
import { useBudgetViewWithForecast } from './shared/use-budget-view';

export function BudgetScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { panelRef, keypadTarget, setKeypadTarget, runAfterSave, runAfterClose } = useAssignPanel();
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const isWide = useWindowClass() === 'wide';
  const [detailCategoryId, setDetailCategoryId] = useState<string | null>(null);
  const [menuRowId, setMenuRowId] = useState<string | null>(null);
  const [prompt, setPrompt] = useState<BudgetPrompt | null>(null);
  const [viewOptions] = useSetting(VIEW_OPTIONS);
  const hasAmountColumns = useHasAmountColumns();
  const [collapsedGroupIds] = useBudgetSetting(COLLAPSED_GROUP_IDS);
  const currentMonth = getMonth(useToday());
  const range = useBudgetQuery(getMonthRange, currentMonth);
  // An open keypad keeps its month on screen when the current month ends.
  const { view, forecast } = useBudgetViewWithForecast(selectedMonth ?? keypadTarget?.month);

  const { month, groups } = view;
  const isForecastPending = forecast === null && month >= currentMonth;
  const selectedCategoryId = keypadTarget?.categoryId ?? null;
  const rows = listBudgetRows(groups, viewOptions, collapsedGroupIds, useCategoryPredicate(selectedCategoryId));
  const selectedCategory = findCategory(groups, selectedCategoryId);
  const menuCategory = findCategory(groups, menuRowId);
  const menuGroup = groups.find(({ id }) => id === menuRowId);

  // Rows are memoized, so this object must keep its identity when an amount changes.
  const rowActions = useMemo(
    (): BudgetRowActions => ({
      openKeypad: (categoryId) =>
        runAfterSave(() => {
          setKeypadTarget({ categoryId, month });
          setDetailCategoryId(categoryId);
        }),
      openDetails: (categoryId) =>
        runAfterSave(() =>
          isWide
            ? setDetailCategoryId(categoryId)
            : router.navigate({ pathname: '/category', params: { categoryId, month } }),
        ),
      openSummary: () =>
        isWide ? setDetailCategoryId(null) : router.navigate({ pathname: '/month-summary', params: { month } }),
      openMoveMoney: (categoryId) =>
        runAfterClose(() => router.navigate({ pathname: '/move-money', params: { categoryId, month } })),
      openMenu: (rowId) => runAfterClose(() => setMenuRowId(rowId)),
      openPrompt: setPrompt,
    }),
    [month, isWide, router, setKeypadTarget, runAfterSave, runAfterClose],
  );

  return (
    <>
      <Stack.Screen
        options={{
          headerLeft: () => (
            <IconButton
              label={t('Search transactions')}
              icon={ICONS.search}
              onPress={() => router.navigate('/search')}
            />
          ),
          headerRight: () => <BudgetActionsMenu view={view} onPrompt={setPrompt} onAction={runAfterClose} />,
        }}
      />
      <MonthHeader
        month={month}
        range={range}
        onChange={(newMonth) => runAfterSave(() => setSelectedMonth(newMonth))}
      />
      <SyncBanner />
      <FundingRunBanner />
      <SplitView detail={<BudgetDetailPane view={view} categoryId={detailCategoryId} actions={rowActions} />}>
        <BudgetList
          view={view}
          header={
            <BudgetOverview
              view={view}
              forecast={forecast}
              onOpenSummary={rowActions.openSummary}
              onPrompt={setPrompt}
            />
          }
          rows={rows}
          emptyState={isForecastPending ? null : <NoMatchingCategories />}
          selectedCategoryId={selectedCategoryId}
          actions={rowActions}
        />
        {selectedCategory?.isBudgetable ? (
          <AssignPanel
            key={month + selectedCategory.id}
            ref={panelRef}
            view={view}
            category={selectedCategory}
            nextCategoryId={findNextCategoryId(rows, selectedCategory.id)}
            actions={rowActions}
            onClose={() => setKeypadTarget(null)}
          />
        ) : (
          <AddTransactionButton alignment={hasAmountColumns ? 'start' : 'center'} />
        )}
      </SplitView>
      {menuCategory && (
        <CategoryMenuSheet
          view={view}
          category={menuCategory}
          actions={rowActions}
          onClose={() => setMenuRowId(null)}
        />
      )}
      {menuGroup && <GroupMenuSheet group={menuGroup} onPrompt={setPrompt} onClose={() => setMenuRowId(null)} />}
      {prompt && <BudgetPromptSheet prompt={prompt} onClose={() => setPrompt(null)} />}
    </>
  );
}
