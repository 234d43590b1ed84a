import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { MaskedTextField } from '../../components/amounts/masked-text-field';
import type { RuleAction } from '../../core/domain/rules/rule';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import {
  changeActionType,
  findActionError,
  findActionType,
  listActionOptions,
  removeTemplate,
  replaceTemplate,
} from './action-form';
import { PartSheet } from './part-sheet';
import { SignedAmountEditor } from './signed-amount-editor';
import { LITERAL_INPUT_PROPS, MULTILINE_STYLE, ValueEditor } from './value-editor';

export interface ActionSheetProps {
  initialAction: RuleAction;
  onDone: (action: RuleAction) => void;
  onClose: () => void;
}

export function ActionSheet({ initialAction, onDone, onClose }: ActionSheetProps): ReactElement {
  const today = useToday();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [action, setAction] = useState(initialAction);
  const type = findActionType(action);
  const hasTemplate = typeof action.options?.template === 'string';
  return (
    <PartSheet
      title="Action"
      hasChanges={action !== initialAction}
      error={findActionError(action)}
      hint={getActionHint(action)}
      onDone={() => onDone(action)}
      onClose={onClose}
    >
      <Section>
        <ChoiceRow
          title="Action"
          options={listActionOptions(action, serverProfile?.serverVersion)}
          selectedId={type?.title ?? ''}
          onSelect={(title) => setAction(changeActionType(action, title, today))}
        />
        {(type?.allowsTemplate || hasTemplate) && (
          <SwitchRow
            title="Use a Template"
            value={hasTemplate}
            onValueChange={(isOn) => setAction(isOn ? replaceTemplate(action, '') : removeTemplate(action, today))}
          />
        )}
      </Section>
      <ActionValueEditor action={action} onChange={setAction} />
    </PartSheet>
  );
}

function ActionValueEditor({
  action,
  onChange,
}: {
  action: RuleAction;
  onChange: (action: RuleAction) => void;
}): ReactElement {
  const { valueKind = 'none', valueLabel = '', field = '' } = findActionType(action) ?? {};
  const changeValue = (value: unknown): void => onChange({ ...action, value });
  if (typeof action.options?.template === 'string') {
    return (
      <MaskedTextField
        {...LITERAL_INPUT_PROPS}
        label="Template"
        value={action.options.template}
        // The iOS keyboard types curly quotes, which Handlebars does not accept.
        onChangeText={(template) => onChange(replaceTemplate(action, template.replace(/[“”]/g, '"')))}
        multiline
        style={MULTILINE_STYLE}
      />
    );
  }
  if (valueKind === 'amount') {
    return <SignedAmountEditor value={action.value} onChange={changeValue} />;
  }
  return <ValueEditor kind={valueKind} label={valueLabel} field={field} value={action.value} onChange={changeValue} />;
}

function getActionHint({ op, field, options }: RuleAction): string | undefined {
  if (typeof options?.template === 'string') {
    return 'Insert the transaction’s own values, such as {{imported_payee}}, {{notes}} or {{addDays date 2}}. Amounts are in hundredths.';
  }
  if (op === 'delete-transaction') {
    return 'A matching transaction isn’t imported.';
  }
  if (op !== 'set') {
    return 'No space is added, so type one if you want it.';
  }
  return field === 'payee_name' ? 'A payee with this name is created when the rule first needs it.' : undefined;
}
