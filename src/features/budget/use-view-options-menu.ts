import { COLLAPSED_GROUP_IDS, VIEW_OPTIONS, type ViewOptions } from '../../core/domain/budget/view-settings';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import type { MenuAction, Submenu } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';

export function useViewOptionsMenu(groupIds: string[]): Submenu {
  const [options, setOptions] = useSetting(VIEW_OPTIONS);
  const [, setCollapsedGroupIds] = useBudgetSetting(COLLAPSED_GROUP_IDS);

  function createLayoutAction(title: string, layout: ViewOptions['layout']): MenuAction {
    return { title, isChecked: options.layout === layout, onSelect: () => setOptions({ ...options, layout }) };
  }

  function createToggleAction(title: string, key: Exclude<keyof ViewOptions, 'layout'>): MenuAction {
    return { title, isChecked: options[key], onSelect: () => setOptions({ ...options, [key]: !options[key] }) };
  }

  return {
    title: 'View Options',
    icon: ICONS.options,
    sections: [
      [createLayoutAction('Clean', 'clean'), createLayoutAction('Compact', 'compact')],
      [
        createToggleAction('Show Overview', 'showsOverview'),
        createToggleAction('Show Spent', 'showsSpent'),
        createToggleAction('Show Hidden Categories', 'showsHiddenCategories'),
        createToggleAction('Hide Budgeted Amounts', 'hidesBudgeted'),
        createToggleAction('Hide Income Group', 'hidesIncome'),
      ],
      [
        { title: 'Expand All Groups', onSelect: () => setCollapsedGroupIds([]) },
        { title: 'Collapse All Groups', onSelect: () => setCollapsedGroupIds(groupIds) },
      ],
    ],
  };
}
