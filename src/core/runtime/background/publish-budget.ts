import { listShortcutEntities } from '../../integrations/shortcuts/shortcut-entities';
import { buildNoBudgetContents, buildWidgetContents } from '../../integrations/widgets/build-widget-contents';
import { WIDGET_NAMES } from '../../integrations/widgets/widget-content';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { LAST_WIDGET_UPDATE, recordRun } from '../logging/last-runs';
import { getTranslator, type Runtime } from '../runtime';

/** Publishes the open budget to the widgets, or clears them when no budget is open. */
export async function updateWidgets(runtime: Runtime): Promise<void> {
  const t = getTranslator(runtime);
  const { services, settings, state } = runtime;
  const budget = state.getState().session?.budget;
  try {
    const contents = budget
      ? buildWidgetContents(t, budget, settings.getValue(HIDE_BALANCES))
      : buildNoBudgetContents(t);
    await Promise.all(WIDGET_NAMES.map((name) => services.widgetHost.updateWidget(name, contents[name])));
    recordRun(runtime, LAST_WIDGET_UPDATE, 'succeeded');
  } catch (error) {
    recordRun(runtime, LAST_WIDGET_UPDATE, 'failed');
    throw error;
  }
}

/** Publishes the accounts and categories of the open budget to Shortcuts, or none when no budget is open. */
export async function updateShortcutCatalog({ services, state }: Runtime): Promise<void> {
  const budget = state.getState().session?.budget;
  await services.shortcutCatalog?.setEntities(
    budget ? listShortcutEntities(budget.database) : { accounts: [], categories: [] },
  );
}
