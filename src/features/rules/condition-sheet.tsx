import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { ConditionOperator } from '../../core/domain/rules/rule-fields';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import {
  changeConditionDirection,
  changeConditionField,
  changeConditionOperator,
  findConditionError,
  getConditionDirection,
  getConditionValueKind,
  listFieldOptions,
  listOperatorOptions,
  normalizeCondition,
  type EditableCondition,
} from './condition-form';
import { DateMatchEditor } from './date-match-editor';
import { PartSheet } from './part-sheet';
import { capitalizeLabel, FIELD_LABELS } from './rule-labels';
import { ValueEditor } from './value-editor';

const DIRECTION_OPTIONS = [
  { id: 'outflow', title: 'Outflow' },
  { id: 'inflow', title: 'Inflow' },
  { id: 'either', title: 'Either' },
] as const;

const TAG_HINT = 'Separate tags with spaces.';
const OPERATOR_HINTS: Partial<Record<ConditionOperator, string>> = {
  matches: 'A regular expression, such as ^amzn|amazon. Letter case is ignored.',
  hasTags: TAG_HINT,
  hasAnyTag: TAG_HINT,
  hasNoneOfTags: TAG_HINT,
};

interface ConditionSheetProps {
  initialCondition: EditableCondition;
  onDone: (condition: EditableCondition) => void;
  onClose: () => void;
}

export function ConditionSheet({ initialCondition, onDone, onClose }: ConditionSheetProps): ReactElement {
  const today = useToday();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [condition, setCondition] = useState(initialCondition);
  const { field, op, value } = condition;
  const direction = getConditionDirection(condition);
  const changeValue = (newValue: unknown): void => setCondition({ ...condition, value: newValue });
  return (
    <PartSheet
      title="Condition"
      hasChanges={condition !== initialCondition}
      error={findConditionError(normalizeCondition(condition))}
      hint={getConditionHint(condition)}
      onDone={() => onDone(normalizeCondition(condition))}
      onClose={onClose}
    >
      <Section>
        <ChoiceRow
          title="Field"
          options={listFieldOptions(condition, serverProfile?.serverVersion)}
          selectedId={field}
          onSelect={(newField) => setCondition(changeConditionField(condition, newField, today))}
        />
        <ChoiceRow
          title="Comparison"
          options={listOperatorOptions(condition, serverProfile?.serverVersion)}
          selectedId={op}
          onSelect={(operator) => setCondition(changeConditionOperator(condition, operator, today))}
        />
      </Section>
      {field === 'amount' && (
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          selectedId={direction}
          onSelect={(id) => setCondition(changeConditionDirection(condition, id))}
        />
      )}
      {field === 'date' && (op === 'is' || op === 'isapprox') ? (
        <DateMatchEditor value={value} isApproximate={op === 'isapprox'} onChange={changeValue} />
      ) : (
        <ValueEditor
          kind={getConditionValueKind(condition)}
          label={capitalizeLabel(FIELD_LABELS[field])}
          field={field}
          value={value}
          allowsNegative={direction === 'either'}
          onChange={changeValue}
        />
      )}
    </PartSheet>
  );
}

function getConditionHint({ field, op, options }: EditableCondition): string | undefined {
  if (field === 'amount' && getConditionDirection({ options }) === 'either') {
    return 'Enter an outflow as a negative amount.';
  }
  if (op === 'isapprox') {
    return field === 'date' ? 'Matches up to 2 days earlier or later.' : 'Matches up to 7.5% more or less.';
  }
  const fieldHint =
    field === 'imported_payee' ? 'The name as your bank or wallet sends it. Letter case is ignored.' : undefined;
  return OPERATOR_HINTS[op] ?? fieldHint;
}
