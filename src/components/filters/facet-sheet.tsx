import type { ReactElement } from 'react';
import {
  createReferenceConditions,
  createTagConditions,
  findStatusFilter,
  STATUS_CONDITIONS,
  STATUS_FILTERS,
} from '../../core/domain/filters/create-conditions';
import { listSelectedValues, type FilterFacet } from '../../core/domain/filters/filter-facets';
import { listTags } from '../../core/domain/tags/list-tags';
import { listRecentTagNames } from '../../core/domain/tags/suggest-tags';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { Sheet } from '../../ui/layout/sheet';
import { MenuSections } from '../../ui/lists/menu-sections';
import { useTranslator } from '../../ui/use-translator';
import { OptionList, type PickerOption } from '../pickers/option-picker';
import { listRuleOptions } from '../rules/list-rule-options';
import { AmountFilterSheet } from './amount-filter-sheet';
import { DateFilterSheet, type ConditionSheetProps } from './date-filter-sheet';
import { FACET_TITLES, STATUS_TITLES } from './describe-filter';

type ReferenceFacet = 'account' | 'category' | 'payee';

/** The id of the option that clears the selection. No row or tag has it. */
const ANY_OPTION_ID = '';

const ANY_OPTION_TITLES: Record<ReferenceFacet | 'tag', LazyText> = {
  account: (t) => t('Any Account'),
  category: (t) => t('Any Category'),
  payee: (t) => t('Any Payee'),
  tag: (t) => t('With or Without Tags'),
};

/** Edits the conditions of one facet. */
export function FacetSheet({ facet, ...sheetProps }: ConditionSheetProps & { facet: FilterFacet }): ReactElement {
  switch (facet) {
    case 'date':
      return <DateFilterSheet {...sheetProps} />;
    case 'amount':
      return <AmountFilterSheet {...sheetProps} />;
    case 'status':
      return <StatusFilterSheet {...sheetProps} />;
    case 'tag':
      return <TagFilterSheet {...sheetProps} />;
    default:
      return <ReferenceFilterSheet facet={facet} {...sheetProps} />;
  }
}

function StatusFilterSheet({ conditions, onChange, onClose }: ConditionSheetProps): ReactElement {
  const t = useTranslator();
  const anyAction = { title: t('Any Status'), isChecked: conditions.length === 0, onSelect: () => onChange([]) };
  const statusActions = STATUS_FILTERS.map((status) => ({
    title: STATUS_TITLES[status](t),
    isChecked: status === findStatusFilter(conditions),
    onSelect: () => onChange(STATUS_CONDITIONS[status]),
  }));
  return (
    <OverlaySheet title={FACET_TITLES.status(t)} onClose={onClose}>
      <MenuSections sections={[[anyAction], statusActions]} onClose={onClose} />
    </OverlaySheet>
  );
}

function TagFilterSheet({ conditions, onChange, onClose }: ConditionSheetProps): ReactElement {
  const selectedNames = listSelectedValues(conditions).filter((name) => name !== null);
  const storedNames = useBudgetQuery(listTags).map((tag) => tag.name);
  const names = [...new Set([...storedNames, ...useBudgetQuery(listRecentTagNames), ...selectedNames])];
  return (
    <ListFilterSheet
      facet="tag"
      options={names
        .sort((first, second) => first.localeCompare(second))
        .map((name) => ({ id: name, title: `#${name}` }))}
      selectedIds={selectedNames}
      onChange={(ids) => onChange(createTagConditions(ids.filter((id) => id !== null)))}
      onClose={onClose}
    />
  );
}

function ReferenceFilterSheet({
  facet,
  conditions,
  onChange,
  onClose,
}: ConditionSheetProps & { facet: ReferenceFacet }): ReactElement {
  const t = useTranslator();
  const options = useBudgetQuery(listRuleOptions, t, facet);
  return (
    <ListFilterSheet
      facet={facet}
      options={facet === 'category' ? [{ id: null, title: t('Uncategorized') }, ...options] : options}
      selectedIds={listSelectedValues(conditions)}
      onChange={(ids) => onChange(createReferenceConditions(facet, ids))}
      onClose={onClose}
    />
  );
}

interface ListFilterSheetProps {
  facet: ReferenceFacet | 'tag';
  options: PickerOption<string | null>[];
  selectedIds: (string | null)[];
  onChange: (ids: (string | null)[]) => void;
  onClose: () => void;
}

/** Selects several of `options`. Null is selected alone, because in a list Actual would also match transfers. */
function ListFilterSheet({ facet, options, selectedIds, onChange, onClose }: ListFilterSheetProps): ReactElement {
  const t = useTranslator();

  function toggleId(id: string | null): void {
    if (id === ANY_OPTION_ID) {
      onChange([]);
    } else if (selectedIds.includes(id)) {
      onChange(selectedIds.filter((selectedId) => selectedId !== id));
    } else {
      onChange(id === null ? [null] : [...selectedIds.filter((selectedId) => selectedId !== null), id]);
    }
  }

  return (
    <Sheet title={FACET_TITLES[facet](t)} closeLabel={t('Done')} onClose={onClose}>
      <OptionList
        options={[{ id: ANY_OPTION_ID, title: ANY_OPTION_TITLES[facet](t) }, ...options]}
        selectedIds={selectedIds.length > 0 ? selectedIds : [ANY_OPTION_ID]}
        onSelect={toggleId}
      />
    </Sheet>
  );
}
