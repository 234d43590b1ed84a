import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { getConditionDirection, type ConditionDirection } from '../../core/domain/rules/rule';
import type { ConditionOperator } from '../../core/domain/rules/rule-fields';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { useToday } from '../../hooks/runtime/use-today';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import {
  changeConditionDirection,
  changeConditionField,
  changeConditionOperator,
  findConditionError,
  getConditionValueKind,
  listFieldOptions,
  listOperatorOptions,
  normalizeCondition,
  type EditableCondition,
} from './condition-form';
import { DateMatchEditor } from './date-match-editor';
import { PartSheet } from './part-sheet';
import { FIELD_TITLES } from '../../components/rules/rule-labels';
import { ValueEditor } from './value-editor';
import { useServerVersion } from '../../hooks/runtime/use-server-version';

function listDirectionOptions(t: Translator): PickerOption<ConditionDirection>[] {
  return [
    { id: 'outflow', title: t('Outflow') },
    { id: 'inflow', title: t('Inflow') },
    { id: 'either', title: t('Either') },
  ];
}

const TAG_HINT: LazyText = (t) => t('Separate tags with spaces.');
const OPERATOR_HINTS: Partial<Record<ConditionOperator, LazyText>> = {
  matches: (t) => t('A regular expression, such as ^amzn|amazon. Letter case is ignored.'),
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
  const t = useTranslator();
  const today = useToday();
  const serverVersion = useServerVersion();
  const [condition, setCondition] = useState(initialCondition);
  const { field, op, value } = condition;
  const direction = getConditionDirection(condition);
  const changeValue = (newValue: unknown): void => setCondition({ ...condition, value: newValue });
  return (
    <PartSheet
      title={t('Condition')}
      hasChanges={condition !== initialCondition}
      error={findConditionError(t, normalizeCondition(condition))}
      hint={getConditionHint(t, condition)}
      onDone={() => onDone(normalizeCondition(condition))}
      onClose={onClose}
    >
      <Section>
        <ChoiceRow
          title={t('Field')}
          options={listFieldOptions(t, condition, serverVersion)}
          selectedId={field}
          onSelect={(newField) => setCondition(changeConditionField(condition, newField, today))}
        />
        <ChoiceRow
          title={t('Comparison')}
          options={listOperatorOptions(t, condition, serverVersion)}
          selectedId={op}
          onSelect={(operator) => setCondition(changeConditionOperator(condition, operator, today))}
        />
      </Section>
      {field === 'amount' && (
        <SegmentedControl
          label={t('Direction')}
          options={listDirectionOptions(t)}
          selectedId={direction}
          onSelect={(id) => setCondition(changeConditionDirection(condition, id))}
        />
      )}
      {field === 'date' && (op === 'is' || op === 'isapprox') ? (
        <DateMatchEditor value={value} isApproximate={op === 'isapprox'} onChange={changeValue} />
      ) : (
        <ValueEditor
          kind={getConditionValueKind(condition)}
          label={FIELD_TITLES[field](t)}
          field={field}
          value={value}
          allowsNegative={direction === 'either'}
          onChange={changeValue}
        />
      )}
    </PartSheet>
  );
}

function getConditionHint(t: Translator, { field, op, options }: EditableCondition): string | undefined {
  if (field === 'amount' && getConditionDirection({ options }) === 'either') {
    return t('Enter an outflow as a negative amount.');
  }
  if (op === 'isapprox') {
    return field === 'date' ? t('Matches up to 2 days earlier or later.') : t('Matches up to 7.5% more or less.');
  }
  const fieldHint =
    field === 'imported_payee' ? t('The name as your bank or wallet sends it. Letter case is ignored.') : undefined;
  return OPERATOR_HINTS[op]?.(t) ?? fieldHint;
}
