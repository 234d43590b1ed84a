import type { ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import { findCategory } from '../../core/domain/categories/list-category-groups';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { PaneHeader } from '../../ui/layout/pane-header';
import { useTranslator } from '../../ui/use-translator';
import { CategoryDetails } from './category-detail/category-details';
import { useCategoryMenu } from './editing/use-category-menu';
import type { BudgetRowActions } from './list/budget-rows';
import { MonthSummary } from './month-summary/month-summary-screen';

interface PaneProps {
  view: BudgetView;
  actions: BudgetRowActions;
}

/** The pane beside the categories in a wide window: the last selected category, or else the month's summary. */
export function BudgetDetailPane({
  view,
  categoryId,
  actions,
}: PaneProps & { categoryId: string | null }): ReactElement {
  const t = useTranslator();
  const category = findCategory(view.groups, categoryId);
  if (category !== null) {
    return <CategoryPane key={category.id} view={view} category={category} actions={actions} />;
  }
  return (
    <>
      <PaneHeader title={t('{{month}} Summary', { month: formatMonth(t, view.month, 'month') })} />
      <MonthSummary view={view} />
    </>
  );
}

function CategoryPane({ view, category, actions }: PaneProps & { category: CategoryView }): ReactElement {
  const t = useTranslator();
  const menuSections = useCategoryMenu(view, category, actions.openPrompt);
  return (
    <>
      <PaneHeader title={category.name}>
        <MenuButton label={t('Category actions')} sections={menuSections} />
        <IconButton
          label={t('Close category')}
          icon={ICONS.close}
          color="textSecondary"
          onPress={actions.openSummary}
        />
      </PaneHeader>
      <CategoryDetails month={view.month} category={category} onPrompt={actions.openPrompt} />
    </>
  );
}
