import { useState, type ReactElement } from 'react';
import type { PickerOption } from '../../components/pickers/option-picker';
import type { RuleConditions } from '../../core/domain/rules/compile-rule';
import { findConditionWarning } from '../../core/domain/rules/rule-warnings';
import type { Translator } from '../../core/foundation/i18n/translator';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { AddRow } from './add-row';
import { isEditableCondition, NEW_CONDITION, type EditableCondition } from './condition-form';
import { ConditionSheet } from './condition-sheet';
import { describeCondition } from '../../components/rules/describe-rule';
import { WARNING_TEXTS } from '../../components/rules/rule-labels';
import { SentenceRow } from './sentence-row';
import { useSentenceFormat } from '../../components/rules/use-sentence-format';

function listMatchOptions(t: Translator): PickerOption<RuleConditions['conditionsOp']>[] {
  return [
    { id: 'and', title: t('All of These') },
    { id: 'or', title: t('Any of These') },
  ];
}

interface ConditionSectionProps extends RuleConditions {
  /** A schedule owns its rule's conditions, so they are read-only here. */
  isScheduleRule: boolean;
  onChange: (fields: Partial<RuleConditions>) => void;
}

export function ConditionSection({
  conditions,
  conditionsOp,
  isScheduleRule,
  onChange,
}: ConditionSectionProps): ReactElement {
  const t = useTranslator();
  const format = useSentenceFormat();
  const [openCondition, setOpenCondition] = useState<EditableCondition | null>(null);

  function saveCondition(savedCondition: EditableCondition): void {
    onChange({
      conditions:
        openCondition === NEW_CONDITION
          ? [...conditions, savedCondition]
          : conditions.map((condition) => (condition === openCondition ? savedCondition : condition)),
    });
  }

  return (
    <>
      <Section
        title={t('If')}
        footer={isScheduleRule ? t('These come from a schedule. Edit the schedule to change them.') : undefined}
      >
        {conditions.length > 1 && !isScheduleRule && (
          <SegmentedControl
            label={t('Conditions to match')}
            options={listMatchOptions(t)}
            selectedId={conditionsOp}
            onSelect={(id) => onChange({ conditionsOp: id })}
          />
        )}
        {conditions.map((condition, index) => {
          const warning = findConditionWarning(condition);
          const handlers = {
            onPress: isEditableCondition(condition) ? () => setOpenCondition(condition) : undefined,
            onRemove: () => onChange({ conditions: conditions.filter((other) => other !== condition) }),
          };
          return (
            <SentenceRow
              key={index}
              sentences={[describeCondition(t, condition, format)]}
              warning={warning && WARNING_TEXTS[warning](t)}
              {...(!isScheduleRule && handlers)}
            />
          );
        })}
        {!isScheduleRule && <AddRow title={t('Add Condition')} onPress={() => setOpenCondition(NEW_CONDITION)} />}
      </Section>
      {openCondition && (
        <ConditionSheet
          initialCondition={openCondition}
          onDone={saveCondition}
          onClose={() => setOpenCondition(null)}
        />
      )}
    </>
  );
}
