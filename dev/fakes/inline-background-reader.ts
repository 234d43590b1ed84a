import type { BackgroundReader } from '../../src/core/runtime/services';

/** Stands in for the phone's second connection by querying the open one. */
export const inlineBackgroundReader: BackgroundReader = {
  selectRows: async ({ database }, sql) => database.selectRows(sql),
};
