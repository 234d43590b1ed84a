import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { switchBudgetType } from '../../core/domain/budget/transfer-budgeted-amounts';
import { listFundingAutomations } from '../../core/planning/funding/funding-automation';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useRunFunding } from '../../hooks/domain/use-run-funding';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import type { MenuAction, Submenu } from '../../ui/controls/controls';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { BUDGET_ICONS } from './budget-icons';
import { createMonthNotePrompt, type BudgetPrompt } from './budget-prompt';
import { useViewOptionsMenu } from './use-view-options-menu';

const MENU_ICONS = {
  budgetType: { ios: 'arrow.triangle.2.circlepath', material: 'sync_alt' },
  funding: ICONS.schedule,
  group: { ios: 'folder.badge.plus', material: 'create_new_folder' },
  presets: { ios: 'doc.on.doc', material: 'content_copy' },
  run: { ios: 'play', material: 'play_arrow' },
} satisfies Record<string, IconSource>;

const OTHER_BUDGET_TYPES = {
  envelope: { budgetType: 'tracking', name: 'Tracking Budget' },
  tracking: { budgetType: 'envelope', name: 'Envelope Budget' },
} as const;

interface BudgetActionsMenuProps {
  view: BudgetView;
  onPrompt: (prompt: BudgetPrompt) => void;
  /** Receives the selected action, and runs it when the screen is ready. */
  onAction: (runAction: () => void) => void;
}

export function BudgetActionsMenu({ view, onPrompt, onAction }: BudgetActionsMenuProps): ReactElement {
  const router = useRouter();
  const { confirmAction } = useServices().controls;
  const runCommand = useUndoableCommand();
  const runFunding = useRunFunding();
  const hasAutomations = useBudgetQuery(listFundingAutomations).length > 0;
  const viewOptionsMenu = useViewOptionsMenu(view.groups.map(({ id }) => id));
  const otherType = OTHER_BUDGET_TYPES[view.budgetType];
  const params = { month: view.month };

  function createAction(title: string, icon: IconSource | undefined, runAction: () => void): MenuAction {
    return { title, icon, onSelect: () => onAction(runAction) };
  }

  async function confirmAndSwitchType(): Promise<void> {
    const message =
      'This changes the budget on every device. Each type keeps its own budgeted amounts, so yours are still there if you switch back.';
    if (await confirmAction({ title: `Switch to ${otherType.name}?`, message, confirmLabel: 'Switch' })) {
      runCommand(`Switched to ${otherType.name}`, (change) => switchBudgetType(change, otherType.budgetType));
    }
  }

  const newCategoryMenu: Submenu = {
    title: 'New Category',
    icon: ICONS.add,
    sections: [
      view.groups
        .filter(({ isHidden }) => !isHidden)
        .map(({ id, name }) =>
          createAction(`In ${name}`, undefined, () => onPrompt({ type: 'createCategory', groupId: id })),
        ),
    ],
  };

  return (
    <MenuButton
      label="Budget actions"
      sections={[
        [
          createAction('Move Money', ICONS.transfer, () => router.navigate({ pathname: '/move-money', params })),
          createAction('Set All Amounts', MENU_ICONS.presets, () =>
            router.navigate({ pathname: '/set-amounts', params }),
          ),
          createAction('Apply Templates', ICONS.automation, () =>
            router.navigate({ pathname: '/apply-templates', params }),
          ),
          createAction('Month Note', BUDGET_ICONS.note, () => onPrompt(createMonthNotePrompt(view.month))),
        ],
        [
          ...(hasAutomations ? [createAction('Run Funding Now', MENU_ICONS.run, runFunding)] : []),
          createAction('Funding Automation', MENU_ICONS.funding, () => router.navigate('/funding')),
        ],
        [
          newCategoryMenu,
          createAction('New Group', MENU_ICONS.group, () => onPrompt({ type: 'createGroup' })),
          createAction('Reorder', ICONS.reorder, () => router.navigate('/reorder-categories')),
        ],
        [viewOptionsMenu, createAction(`Switch to ${otherType.name}`, MENU_ICONS.budgetType, confirmAndSwitchType)],
      ]}
    />
  );
}
