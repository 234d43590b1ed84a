import { type } from 'arktype';
import type { LazyText } from '../../foundation/i18n/translator';
import type { Setting } from './settings-store';

const appearanceSchema = type('"system" | "light" | "dark"');
export type Appearance = typeof appearanceSchema.infer;

export const APPEARANCE: Setting<Appearance> = { key: 'appearance', schema: appearanceSchema, defaultValue: 'system' };

export const APPEARANCE_TITLES: Record<Appearance, LazyText> = {
  system: (t) => t('System'),
  light: (t) => t('Light'),
  dark: (t) => t('Dark'),
};
