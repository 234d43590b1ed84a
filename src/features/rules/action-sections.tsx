import { useState, type ReactElement } from 'react';
import { MAX_SPLIT_LINE_COUNT } from '../../core/domain/rules/compile-action';
import { addAction, addSplitLine, listSplitIndexes, removeSplitLine } from '../../core/domain/rules/edit-actions';
import { isFormulaAction } from '../../core/domain/rules/formula-action';
import { getSplitIndex, type RuleAction } from '../../core/domain/rules/rule';
import { findActionWarning } from '../../core/domain/rules/rule-warnings';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { createAction, findActionError, isEditableAction } from './action-form';
import { ActionSheet } from './action-sheet';
import { AddRow } from './add-row';
import { describeAction } from '../../components/rules/describe-rule';
import { WARNING_TEXTS } from '../../components/rules/rule-labels';
import { SentenceRow } from './sentence-row';
import { SplitAmountSheet } from './split-amount-sheet';
import { useSentenceFormat } from '../../components/rules/use-sentence-format';
import { hasLegacyFormulas } from '../../core/domain/rules/legacy-formulas';
import { useServerVersion } from '../../hooks/runtime/use-server-version';

const SPLIT_ICON: IconSource = { ios: 'arrow.triangle.branch', material: 'call_split' };

interface ActionSectionsProps {
  actions: RuleAction[];
  isScheduleRule: boolean;
  onChange: (actions: RuleAction[]) => void;
}

/** The actions on the whole transaction, and one section for each split line. */
export function ActionSections({ actions, isScheduleRule, onChange }: ActionSectionsProps): ReactElement {
  const t = useTranslator();
  const serverVersion = useServerVersion();
  const format = useSentenceFormat();
  const [openAction, setOpenAction] = useState<RuleAction | null>(null);
  const splitIndexes = listSplitIndexes(actions);
  const FormSheet = openAction?.op === 'set-split-amount' ? SplitAmountSheet : ActionSheet;

  function saveAction(savedAction: RuleAction): void {
    const isExisting = actions.some((action) => action === openAction);
    onChange(
      isExisting
        ? actions.map((action) => (action === openAction ? savedAction : action))
        : addAction(actions, savedAction),
    );
  }

  function describeWarning(action: RuleAction): string | null {
    if (isFormulaAction(action)) {
      return hasLegacyFormulas(serverVersion)
        ? t('This phone runs formulas once your server has Actual 26.11 or later.')
        : findActionError(t, action);
    }
    const warning = findActionWarning(action);
    return warning && WARNING_TEXTS[warning](t);
  }

  function renderActions(splitIndex: number): ReactElement[] {
    return actions
      .filter((action) => getSplitIndex(action) === splitIndex)
      .map((action, index) => {
        const isRequired = action.op === 'set-split-amount' || (action.op === 'link-schedule' && isScheduleRule);
        return (
          <SentenceRow
            key={index}
            sentences={[describeAction(t, action, format)]}
            warning={describeWarning(action)}
            onPress={isEditableAction(action) ? () => setOpenAction(action) : undefined}
            onRemove={isRequired ? undefined : () => onChange(actions.filter((other) => other !== action))}
          />
        );
      });
  }

  return (
    <>
      <Section title={t('Then')}>
        {renderActions(0)}
        <AddRow title={t('Add Action')} onPress={() => setOpenAction(createAction(0))} />
        {splitIndexes.length === 0 && (
          <AddRow
            title={t('Split the Transaction')}
            icon={SPLIT_ICON}
            onPress={() => onChange(addSplitLine(actions))}
          />
        )}
      </Section>
      {splitIndexes.map((splitIndex) => (
        <Section key={splitIndex} title={t('Split Line {{number}}', { number: splitIndex })}>
          {renderActions(splitIndex)}
          <AddRow
            title={t('Add Action')}
            aria-label={t('Add Action to Line {{number}}', { number: splitIndex })}
            onPress={() => setOpenAction(createAction(splitIndex))}
          />
          <ListRow
            title={t('Remove Line {{number}}', { number: splitIndex })}
            titleColor="textSecondary"
            icon={ICONS.delete}
            accessory={null}
            onPress={() => onChange(removeSplitLine(actions, splitIndex))}
          />
        </Section>
      ))}
      {splitIndexes.length > 0 && splitIndexes.length < MAX_SPLIT_LINE_COUNT && (
        <Section>
          <AddRow title={t('Add Split Line')} icon={SPLIT_ICON} onPress={() => onChange(addSplitLine(actions))} />
        </Section>
      )}
      {openAction && <FormSheet initialAction={openAction} onDone={saveAction} onClose={() => setOpenAction(null)} />}
    </>
  );
}
