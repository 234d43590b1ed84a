import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createFilter, type Filter, type FilterCondition } from '../../core/domain/filters/filter';
import {
  FILTER_FACETS,
  listFacetConditions,
  replaceFacetConditions,
  type FilterFacet,
} from '../../core/domain/filters/filter-facets';
import { Chip } from '../../ui/controls/chip';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';
import { ChipRow } from './chip-row';
import { describeFacet, describeFilter, FACET_TITLES, useFilterFormat } from './describe-filter';
import { FacetSheet } from './facet-sheet';

interface FilterChipsProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
  /** The facets that the screen sets itself, such as a register's account. They have no chip while they are unset. */
  hiddenFacets?: FilterFacet[];
  /** Further chips, before the others. */
  children?: ReactNode;
}

/**
 * Edits `filter` with one chip for each facet, the set ones first. Any other condition has a chip that removes it. So
 * has each condition of an "or" filter, to which a facet would add matches instead of removing them.
 */
export function FilterChips({ filter, onChange, hiddenFacets = [], children }: FilterChipsProps): ReactElement {
  const t = useTranslator();
  const format = useFilterFormat();
  const [openFacet, setOpenFacet] = useState<FilterFacet | null>(null);
  const matchesAny = filter.conditionsOp === 'or' && filter.conditions.length > 1;
  const facets = matchesAny
    ? []
    : FILTER_FACETS.map((facet) => ({ facet, conditions: listFacetConditions(filter, facet) }));
  const activeFacets = facets.filter(({ conditions }) => conditions.length > 0);
  const unsetFacets = facets.filter(
    ({ facet, conditions }) => conditions.length === 0 && !hiddenFacets.includes(facet),
  );
  const otherConditions = filter.conditions.filter(
    (item) => !facets.some(({ conditions }) => conditions.includes(item)),
  );

  function openSheet(facet: FilterFacet): void {
    Keyboard.dismiss();
    setOpenFacet(facet);
  }

  function removeCondition(condition: FilterCondition): void {
    onChange({ ...filter, conditions: filter.conditions.filter((item) => item !== condition) });
  }

  return (
    <>
      {/* A new key scrolls back to the start, where a chip moves when it is set. */}
      <ChipRow key={activeFacets.length}>
        {children}
        {matchesAny && (
          <Chip label={t('Match All Instead')} onPress={() => onChange(createFilter(filter.conditions))} />
        )}
        {activeFacets.map(({ facet, conditions }) => (
          <Chip
            key={facet}
            label={describeFacet(t, facet, conditions, format)}
            isSelected
            onPress={() => openSheet(facet)}
          />
        ))}
        {otherConditions.map((condition, index) => (
          <Chip
            key={index}
            label={describeFilter(t, createFilter([condition]), format)}
            icon={ICONS.close}
            isSelected
            onPress={() => removeCondition(condition)}
          />
        ))}
        {unsetFacets.map(({ facet }) => (
          <Chip key={facet} label={FACET_TITLES[facet](t)} onPress={() => openSheet(facet)} />
        ))}
      </ChipRow>
      {openFacet !== null && (
        <FacetSheet
          facet={openFacet}
          conditions={listFacetConditions(filter, openFacet)}
          onChange={(conditions) => onChange(replaceFacetConditions(filter, openFacet, conditions))}
          onClose={() => setOpenFacet(null)}
        />
      )}
    </>
  );
}
