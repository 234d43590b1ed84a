import type { Translator } from '../../../foundation/i18n/translator';

export const PLANNING_TITLES = {} satisfies Record<string, (t: Translator, parameters: never) => string>;
