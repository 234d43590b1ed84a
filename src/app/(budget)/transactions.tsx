import { type } from 'arktype';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { filterSchema } from '../../core/domain/filters/filter';
import { FLOWS } from '../../core/domain/registers/flow-conditions';
import { OPTIONAL_FIELDS } from '../../core/domain/registers/list-filtered-transactions';
import { isCalendarDate } from '../../core/foundation/dates/calendar-date';
import { FilteredTransactionsScreen } from '../../features/register/filtered-transactions-screen';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';

const dateSchema = type('string').narrow(isCalendarDate);
const paramsSchema = type({
  'title?': 'string | undefined',
  'categoryId?': 'string | undefined',
  'groupId?': 'string | undefined',
  'payeeId?': 'string | undefined',
  'tag?': 'string | undefined',
  'missingField?': type.enumerated(...OPTIONAL_FIELDS, undefined),
  'flow?': type.enumerated(...FLOWS, undefined),
  'filters?': type('string.json.parse').to(filterSchema.array()).or('undefined'),
  'startDate?': dateSchema.or('undefined'),
  'endDate?': dateSchema.or('undefined'),
});

export default function TransactionsRoute(): ReactElement {
  const t = useTranslator();
  const params = paramsSchema(useLocalSearchParams());
  const isInvalid = params instanceof type.errors;
  const title = (!isInvalid && params.title) || t('Transactions');
  return (
    <>
      <Stack.Screen options={{ title }} />
      {isInvalid ? (
        <EmptyState title={t('This link isn’t valid')} message={t('Go back and open the list again.')} />
      ) : (
        <FilteredTransactionsScreen key={JSON.stringify(params)} title={title} filter={params} />
      )}
    </>
  );
}
