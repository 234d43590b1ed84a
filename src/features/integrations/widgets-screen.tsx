import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { getMonth } from '../../core/foundation/dates/month';
import type { Translator } from '../../core/foundation/i18n/translator';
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
import { useTranslator } from '../../ui/use-translator';
import { StepList } from './step-list';
import { WidgetItemsSection } from './widget-items-section';

function listSetupSteps(t: Translator): string[] {
  return [
    t('Touch and hold an empty part of your home screen.'),
    Platform.OS === 'android' ? t('Tap Widgets, then Budget.') : t('Tap Edit, then Add Widget, and choose Budget.'),
    t('Pick Month Overview, Category Balances or Account Balances.'),
  ];
}

export function WidgetsScreen(): ReactElement {
  const t = useTranslator();
  const [categoryIds, setCategoryIds] = useBudgetSetting(WIDGET_CATEGORY_IDS);
  const [accountIds, setAccountIds] = useBudgetSetting(WIDGET_ACCOUNT_IDS);
  const categories = useBudgetQuery(listWidgetCategories, categoryIds, getMonth(useToday()));
  const accounts = useBudgetQuery(listWidgetAccounts, accountIds);
  return (
    <ScrollScreen>
      <WidgetItemsSection
        title={t('Category Balances')}
        addLabel={t('Add Category')}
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
        title={t('Account Balances')}
        addLabel={t('Add Account')}
        items={accounts}
        onChange={setAccountIds}
        renderPicker={(pickerProps) => <AccountPicker {...pickerProps} />}
      />
      <Section
        title={t('Add a Widget')}
        footer={t('A small widget shows the first rows. App Lock doesn’t cover widgets, but Hide Balances does.')}
      >
        <StepList steps={listSetupSteps(t)} />
      </Section>
    </ScrollScreen>
  );
}
