import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';

const viewOptionsSchema = type({
  layout: "'clean' | 'compact'",
  showsOverview: 'boolean',
  showsSpent: 'boolean',
  showsHiddenCategories: 'boolean',
  hidesBudgeted: 'boolean',
  hidesIncome: 'boolean',
});

export type ViewOptions = typeof viewOptionsSchema.infer;

/** A device setting, which applies to every budget. */
export const VIEW_OPTIONS: Setting<ViewOptions> = {
  key: 'budgetViewOptions',
  schema: viewOptionsSchema,
  defaultValue: {
    layout: 'clean',
    showsOverview: true,
    showsSpent: true,
    showsHiddenCategories: false,
    hidesBudgeted: false,
    hidesIncome: false,
  },
};

/** Creates a setting that is stored for one budget on one device. */
function createIdListSetting(key: string): Setting<string[]> {
  return { key, schema: type('string[]'), defaultValue: [] };
}

export const COLLAPSED_GROUP_IDS = createIdListSetting('collapsedGroupIds');
export const HIDDEN_PROGRESS_CATEGORY_IDS = createIdListSetting('hiddenProgressCategoryIds');
export const INVERSE_PROGRESS_CATEGORY_IDS = createIdListSetting('inverseProgressCategoryIds');
export const PINNED_CATEGORY_IDS = createIdListSetting('pinnedCategoryIds');

const categoryFilterSchema = type("'all' | 'pinned' | 'underfunded' | 'overspent'");

export type CategoryFilter = typeof categoryFilterSchema.infer;

/** Stored for one budget on one device. */
export const CATEGORY_FILTER: Setting<CategoryFilter> = {
  key: 'categoryFilter',
  schema: categoryFilterSchema,
  defaultValue: 'all',
};
