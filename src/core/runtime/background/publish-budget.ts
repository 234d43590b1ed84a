import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { listShortcutEntities } from '../../integrations/shortcuts/shortcut-entities';
import { buildWidgetContents, NO_BUDGET_CONTENTS } from '../../integrations/widgets/build-widget-contents';
import { WIDGET_NAMES } from '../../integrations/widgets/widget-content';
import { LAST_WIDGET_UPDATE, recordRun } from '../logging/last-runs';
import type { Runtime } from '../runtime';

/** Without an open budget it clears the widgets. */
export async function updateWidgets(runtime: Runtime): Promise<void> {
  const { services, settings, state } = runtime;
  const budget = state.getState().session?.budget;
  try {
    const contents = budget ? buildWidgetContents(budget, settings.getValue(HIDE_BALANCES)) : NO_BUDGET_CONTENTS;
    await Promise.all(WIDGET_NAMES.map((name) => services.widgetHost.updateWidget(name, contents[name])));
    recordRun(runtime, LAST_WIDGET_UPDATE, 'succeeded');
  } catch (error) {
    recordRun(runtime, LAST_WIDGET_UPDATE, 'failed');
    throw error;
  }
}

/** Without an open budget it empties the catalog. */
export async function updateShortcutCatalog({ services, state }: Runtime): Promise<void> {
  const budget = state.getState().session?.budget;
  await services.shortcutCatalog?.setEntities(
    budget ? listShortcutEntities(budget.database) : { accounts: [], categories: [] },
  );
}
