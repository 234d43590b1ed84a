import { type } from 'arktype';
import type { Setting } from './settings-store';

export const HIDE_BALANCES: Setting<boolean> = { key: 'hideBalances', schema: type('boolean'), defaultValue: false };
