import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { getMonth } from '../../core/foundation/dates/month';
import {
  listWidgetAccounts,
  listWidgetCategories,
  WIDGET_ACCOUNT_IDS,
  WIDGET_CATEGORY_IDS,
} from '../../core/integrations/widgets/widget-items';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { StepList } from './step-list';
import { WidgetItemsSection } from './widget-items-section';

const SETUP_STEPS = [
  'Touch and hold an empty part of your home screen.',
  Platform.OS === 'android' ? 'Tap Widgets, then Budget.' : 'Tap Edit, then Add Widget, and choose Budget.',
  'Pick Month Overview, Category Balances or Account Balances.',
];

export function WidgetsScreen(): ReactElement {
  const [categoryIds, setCategoryIds] = useBudgetSetting(WIDGET_CATEGORY_IDS);
  const [accountIds, setAccountIds] = useBudgetSetting(WIDGET_ACCOUNT_IDS);
  const categories = useBudgetQuery(listWidgetCategories, categoryIds, getMonth(useToday()));
  const accounts = useBudgetQuery(listWidgetAccounts, accountIds);
  return (
    <ScrollScreen>
      <WidgetItemsSection
        title="Category Balances"
        addLabel="Add Category"
        items={categories}
        onChange={setCategoryIds}
        renderPicker={(pickerProps) => (
          <CategoryPicker
            {...pickerProps}
            filterCategory={({ id, isIncome }) => !isIncome && !categories.some((category) => category.id === id)}
          />
        )}
      />
      <WidgetItemsSection
        title="Account Balances"
        addLabel="Add Account"
        items={accounts}
        onChange={setAccountIds}
        renderPicker={(pickerProps) => <AccountPicker {...pickerProps} />}
      />
      <Section
        title="Add a Widget"
        footer="A small widget shows the first rows. App Lock doesn’t cover widgets, but Hide Balances does."
      >
        <StepList steps={SETUP_STEPS} />
      </Section>
    </ScrollScreen>
  );
}
