import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import type { BudgetType } from '../../core/domain/budget/budget-type';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { switchBudgetType } from '../../core/domain/budget/transfer-budgeted-amounts';
import { COLLAPSED_GROUP_IDS, VIEW_OPTIONS, type ViewOptions } from '../../core/domain/budget/view-settings';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { listFundingAutomations } from '../../core/planning/funding/funding-automation';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useRunFunding } from '../../hooks/domain/use-run-funding';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import type { MenuAction, Submenu } from '../../ui/controls/controls';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';
import { createMonthNotePrompt, type BudgetPrompt } from './editing/budget-prompt-sheet';
import { BUDGET_ICONS } from './shared/budget-icons';

const MENU_ICONS = {
  budgetType: { ios: 'arrow.triangle.2.circlepath', material: 'sync_alt' },
  funding: ICONS.schedule,
  group: { ios: 'folder.badge.plus', material: 'create_new_folder' },
  presets: { ios: 'doc.on.doc', material: 'content_copy' },
  run: { ios: 'play', material: 'play_arrow' },
} satisfies Record<string, IconSource>;

interface BudgetActionsMenuProps {
  view: BudgetView;
  onPrompt: (prompt: BudgetPrompt) => void;
  /** Receives the selected action, and runs it when the screen is ready. */
  onAction: (runAction: () => void) => void;
}

export function BudgetActionsMenu({ view, onPrompt, onAction }: BudgetActionsMenuProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const runFunding = useRunFunding();
  const hasAutomations = useBudgetQuery(listFundingAutomations).length > 0;
  const viewOptionsMenu = useViewOptionsMenu(view.groups.map(({ id }) => id));
  const typeSwitch = useBudgetTypeSwitch(view.budgetType === 'envelope' ? 'tracking' : 'envelope');
  const params = { month: view.month };

  function createAction(title: string, icon: IconSource | undefined, runAction: () => void): MenuAction {
    return { title, icon, onSelect: () => onAction(runAction) };
  }

  function openFundingMethod(method: string): void {
    router.navigate({ pathname: '/fund-month', params: { ...params, method } });
  }

  const newCategoryMenu: Submenu = {
    title: t('New Category'),
    icon: ICONS.add,
    sections: [
      view.groups
        .filter(({ isHidden }) => !isHidden)
        .map(({ id, name }) =>
          createAction(t('In {{name}}', { name }), undefined, () => onPrompt({ type: 'createCategory', groupId: id })),
        ),
    ],
  };

  return (
    <MenuButton
      label={t('Budget actions')}
      sections={[
        [
          createAction(t('Move Money'), ICONS.transfer, () => router.navigate({ pathname: '/move-money', params })),
          createAction(t('Fund {{month}}', { month: formatMonth(t, view.month, 'month') }), ICONS.automation, () =>
            router.navigate({ pathname: '/fund-month', params }),
          ),
          createAction(t('Apply Templates'), BUDGET_ICONS.target, () => openFundingMethod('templates')),
          createAction(t('Set All Amounts'), MENU_ICONS.presets, () => openFundingMethod('preset')),
          createAction(t('Month Note'), BUDGET_ICONS.note, () => onPrompt(createMonthNotePrompt(view.month))),
        ],
        [
          ...(hasAutomations ? [createAction(t('Run Funding Now'), MENU_ICONS.run, runFunding)] : []),
          createAction(t('Funding Automation'), MENU_ICONS.funding, () => router.navigate('/funding')),
        ],
        [
          newCategoryMenu,
          createAction(t('New Group'), MENU_ICONS.group, () => onPrompt({ type: 'createGroup' })),
          createAction(t('Reorder'), ICONS.reorder, () => router.navigate('/reorder-categories')),
        ],
        [viewOptionsMenu, createAction(typeSwitch.title, MENU_ICONS.budgetType, typeSwitch.confirmAndSwitch)],
      ]}
    />
  );
}

/** Returns the menu title of a switch to `targetType`, and a function that switches after a confirmation. */
function useBudgetTypeSwitch(targetType: BudgetType): { title: string; confirmAndSwitch: () => Promise<void> } {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const { runUndoableCommand } = useBudgetCommands();
  const isTracking = targetType === 'tracking';

  async function confirmAndSwitch(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: isTracking ? t('Switch to Tracking Budget?') : t('Switch to Envelope Budget?'),
      message: t(
        'This changes the budget on every device. Each type keeps its own budgeted amounts, so yours are still there if you switch back.',
      ),
      confirmLabel: t('Switch'),
    });
    if (isConfirmed) {
      runUndoableCommand({ type: isTracking ? 'switchToTrackingBudget' : 'switchToEnvelopeBudget' }, (change) =>
        switchBudgetType(change, targetType),
      );
    }
  }

  return { title: isTracking ? t('Switch to Tracking Budget') : t('Switch to Envelope Budget'), confirmAndSwitch };
}

function useViewOptionsMenu(groupIds: string[]): Submenu {
  const t = useTranslator();
  const [options, setOptions] = useSetting(VIEW_OPTIONS);
  const [, setCollapsedGroupIds] = useBudgetSetting(COLLAPSED_GROUP_IDS);

  function createLayoutAction(title: string, layout: ViewOptions['layout']): MenuAction {
    return { title, isChecked: options.layout === layout, onSelect: () => setOptions({ ...options, layout }) };
  }

  function createToggleAction(title: string, key: Exclude<keyof ViewOptions, 'layout'>): MenuAction {
    return { title, isChecked: options[key], onSelect: () => setOptions({ ...options, [key]: !options[key] }) };
  }

  return {
    title: t('View Options'),
    icon: ICONS.options,
    sections: [
      [createLayoutAction(t('Clean'), 'clean'), createLayoutAction(t('Compact'), 'compact')],
      [
        createToggleAction(t('Show Overview'), 'showsOverview'),
        createToggleAction(t('Show Spent'), 'showsSpent'),
        { ...createToggleAction(t('Show Budgeted'), 'hidesBudgeted'), isChecked: !options.hidesBudgeted },
        { ...createToggleAction(t('Show Income Group'), 'hidesIncome'), isChecked: !options.hidesIncome },
        createToggleAction(t('Show Hidden Categories'), 'showsHiddenCategories'),
      ],
      [
        { title: t('Expand All Groups'), onSelect: () => setCollapsedGroupIds([]) },
        { title: t('Collapse All Groups'), onSelect: () => setCollapsedGroupIds(groupIds) },
      ],
    ],
  };
}
