import type { Href } from 'expo-router';
import type { TransactionListFilter } from '../../core/domain/registers/list-filtered-transactions';

/** Returns the link to the transactions that match `listFilter`, under the heading `title`. */
export function getTransactionListHref(title: string, listFilter: TransactionListFilter): Href {
  const { filters, ...params } = listFilter;
  // The router decodes each parameter a second time, which would change a value such as "%20".
  const filtersJson = filters && JSON.stringify(filters).replaceAll('%', '\\u0025');
  return { pathname: '/transactions', params: { title, ...params, filters: filtersJson } };
}
