import { type } from 'arktype';
import type { Setting } from '../../core/storage/settings/settings-store';

export const FORECAST_DAY_COUNTS = [30, 60, 90];

export const FORECAST_DAY_COUNT: Setting<number> = {
  key: 'forecastDayCount',
  schema: type.enumerated(...FORECAST_DAY_COUNTS),
  defaultValue: 30,
};
