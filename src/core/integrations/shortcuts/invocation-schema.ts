import { type } from 'arktype';

/** It has its own module, so that a launch with an empty queue does not build it. */
export const invocationSchema = type({
  id: 'string',
  /** Milliseconds since the Unix epoch. */
  createdAt: 'number',
}).and(
  type.or(
    {
      name: '"logTransaction"',
      params: {
        amount: 'string',
        payee: 'string',
        'accountEntityId?': 'string',
        'categoryEntityId?': 'string',
        'cardHint?': 'string',
        'notes?': 'string',
        /** ISO 8601. */
        'dateTime?': 'string',
      },
    },
    { name: '"importBankMessage"', params: { text: 'string' } },
    { name: '"importNotification"', params: { title: 'string', text: 'string' } },
    { name: '"getCategoryBalance" | "getAccountBalance"', params: { entityId: 'string' } },
    { name: '"openAddTransaction"' },
  ),
);
