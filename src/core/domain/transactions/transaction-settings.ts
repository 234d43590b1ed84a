import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';

export const CENTS_FIRST_INPUT: Setting<boolean> = {
  key: 'centsFirstEntry',
  schema: type('boolean'),
  defaultValue: false,
};

export const CATEGORY_FROM_PAYEE_HISTORY: Setting<boolean> = {
  key: 'categoryFromPayeeHistory',
  schema: type('boolean'),
  defaultValue: true,
};

/** It has no effect until the user grants location access. */
export const NEARBY_PAYEES: Setting<boolean> = { key: 'nearbyPayees', schema: type('boolean'), defaultValue: true };

/** Unlike the other settings here, it is stored for each budget. */
export const LAST_ACCOUNT_ID: Setting<string | null> = {
  key: 'lastAccountId',
  schema: type('string'),
  defaultValue: null,
};
