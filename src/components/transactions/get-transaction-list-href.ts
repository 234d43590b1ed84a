import type { Href } from 'expo-router';
import type { TransactionListFilter } from '../../core/domain/registers/list-filtered-transactions';

/** Returns the link to the transactions that match `listFilter`, under the heading `title`. */
export function getTransactionListHref(title: string, listFilter: TransactionListFilter): Href {
  const { filters, ...params } = listFilter;
  return { pathname: '/transactions', params: { title, ...params, filters: filters && JSON.stringify(filters) } };
}
