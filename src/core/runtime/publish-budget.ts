import { HIDE_BALANCES } from '../settings/display-settings';
import { listShortcutEntities } from '../shortcuts/shortcut-entities';
import { buildWidgetContents, NO_BUDGET_CONTENTS } from '../widgets/build-widget-contents';
import { WIDGET_NAMES } from '../widgets/widget-content';
import type { Runtime } from './runtime';

/** Without an open budget it clears the widgets. */
export async function updateWidgets({ services, settings, state }: Runtime): Promise<void> {
  const budget = state.getState().session?.budget;
  const contents = budget ? buildWidgetContents(budget, settings.getValue(HIDE_BALANCES)) : NO_BUDGET_CONTENTS;
  await Promise.all(WIDGET_NAMES.map((name) => services.widgetHost.updateWidget(name, contents[name])));
}

/** Without an open budget it empties the catalog. */
export async function updateShortcutCatalog({ services, state }: Runtime): Promise<void> {
  const budget = state.getState().session?.budget;
  await services.shortcutCatalog?.setEntities(
    budget ? listShortcutEntities(budget.database) : { accounts: [], categories: [] },
  );
}
