import type { Translator } from '../../../foundation/i18n/translator';

export const BUDGET_TITLES = {} satisfies Record<string, (t: Translator, parameters: never) => string>;
