import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ADD_BUTTON_CLEARANCE, AddTransactionButton } from '../../components/add-transaction-button';
import { SyncBanner } from '../../components/sync-banner';
import { getMonthRange } from '../../core/budget/month-range';
import { getMonth, type Month } from '../../core/dates/month';
import { useBudgetMonth } from '../../hooks/use-budget-month';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useToday } from '../../hooks/use-today';
import { VirtualList } from '../../ui/virtual-list';
import { AssignPanel } from './assign-panel';
import { BudgetSummary } from './budget-summary';
import { CategoryRow } from './category-row';
import { GroupHeader } from './group-header';
import { MonthSwitcher } from './month-switcher';

export function BudgetScreen(): ReactElement {
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const month = selectedMonth ?? currentMonth;
  const range = useBudgetQuery(getMonthRange, currentMonth);
  const budgetMonth = useBudgetMonth(month);
  const visibleGroups = budgetMonth.groups.filter((group) => !group.isHidden);
  const rows = visibleGroups.flatMap((group) => [group, ...group.categories.filter((category) => !category.isHidden)]);
  const selectedCategory = visibleGroups
    .flatMap((group) => group.categories)
    .find(({ id }) => id === selectedCategoryId);

  return (
    <>
      <Stack.Screen
        options={{
          headerTitleAlign: 'center',
          headerTitle: () => <MonthSwitcher month={month} range={range} onChange={setSelectedMonth} />,
        }}
      />
      <SyncBanner />
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('categories' in row ? 'group' : 'category')}
        bottomClearance={ADD_BUTTON_CLEARANCE}
        ListHeaderComponent={<BudgetSummary budgetMonth={budgetMonth} />}
        renderItem={({ item }) =>
          'categories' in item ? (
            <GroupHeader group={item} />
          ) : (
            <CategoryRow
              category={item}
              isBudgetable={!item.isIncome || budgetMonth.budgetType === 'tracking'}
              isSelected={item.id === selectedCategoryId}
              onSelect={setSelectedCategoryId}
            />
          )
        }
      />
      {selectedCategory ? (
        <AssignPanel
          key={month + selectedCategory.id}
          month={month}
          category={selectedCategory}
          onClose={() => setSelectedCategoryId(null)}
        />
      ) : (
        <AddTransactionButton />
      )}
    </>
  );
}
