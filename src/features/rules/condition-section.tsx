import { useState, type ReactElement } from 'react';
import type { RuleConditions } from '../../core/domain/rules/compile-rule';
import { findConditionProblem } from '../../core/domain/rules/rule-problems';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { AddRow } from './add-row';
import { isEditableCondition, NEW_CONDITION, type EditableCondition } from './condition-form';
import { ConditionSheet } from './condition-sheet';
import { describeCondition } from './describe-rule';
import { PROBLEM_TEXTS } from './rule-labels';
import { SentenceRow } from './sentence-row';
import { useSentenceFormat } from './use-sentence-format';

const MATCH_OPTIONS = [
  { id: 'and', title: 'All of These' },
  { id: 'or', title: 'Any of These' },
] as const;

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
        title="If"
        footer={isScheduleRule ? 'These come from a schedule. Edit the schedule to change them.' : undefined}
      >
        {conditions.length > 1 && !isScheduleRule && (
          <SegmentedControl
            label="Conditions to match"
            options={MATCH_OPTIONS}
            selectedId={conditionsOp}
            onSelect={(id) => onChange({ conditionsOp: id })}
          />
        )}
        {conditions.map((condition, index) => {
          const problem = findConditionProblem(condition);
          const handlers = {
            onPress: isEditableCondition(condition) ? () => setOpenCondition(condition) : undefined,
            onRemove: () => onChange({ conditions: conditions.filter((other) => other !== condition) }),
          };
          return (
            <SentenceRow
              key={index}
              sentences={[describeCondition(condition, format)]}
              warning={problem && PROBLEM_TEXTS[problem]}
              {...(!isScheduleRule && handlers)}
            />
          );
        })}
        {!isScheduleRule && <AddRow title="Add Condition" onPress={() => setOpenCondition(NEW_CONDITION)} />}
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
