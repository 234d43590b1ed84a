import { useState, type ReactElement } from 'react';
import { MaskedTextField } from '../../components/amounts/masked-text-field';
import { FormulaField } from '../../components/forms/formula-field';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { isFormulaAction } from '../../core/domain/rules/formula-action';
import type { RuleAction } from '../../core/domain/rules/rule';
import { formatList } from '../../core/foundation/i18n/format-list';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useToday } from '../../hooks/runtime/use-today';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import {
  changeActionType,
  changeValueSource,
  findActionError,
  findActionType,
  getValueSource,
  listActionOptions,
  replaceOptions,
  type ValueSource,
} from './action-form';
import { PartSheet } from './part-sheet';
import { SignedAmountEditor } from './signed-amount-editor';
import { LITERAL_INPUT_PROPS, MULTILINE_STYLE, ValueEditor } from './value-editor';
import { useServerVersion } from '../../hooks/runtime/use-server-version';
import { hasLegacyFormulas } from '../../core/domain/rules/legacy-formulas';

// eslint-disable-next-line no-restricted-syntax -- A template is code, which is not translated.
const TEMPLATE_EXAMPLES = ['{{imported_payee}}', '{{notes}}', '{{addDays date 2}}'];
const FORMULA_EXAMPLES = ['=amount/2', '=UPPER(imported_payee)'];

export interface ActionSheetProps {
  initialAction: RuleAction;
  onDone: (action: RuleAction) => void;
  onClose: () => void;
}

export function ActionSheet({ initialAction, onDone, onClose }: ActionSheetProps): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const serverVersion = useServerVersion();
  const [action, setAction] = useState(initialAction);
  const type = findActionType(action);
  const source = getValueSource(action);
  const isFormulaOffered = isFormulaAction(initialAction) || !hasLegacyFormulas(serverVersion);
  return (
    <PartSheet
      title={t('Action')}
      hasChanges={action !== initialAction}
      error={findActionError(t, action)}
      hint={getActionHint(t, action)}
      onDone={() => onDone(action)}
      onClose={onClose}
    >
      <Section>
        <ChoiceRow
          title={t('Action')}
          options={listActionOptions(t, action, serverVersion)}
          selectedId={type?.id ?? ''}
          onSelect={(typeId) => setAction(changeActionType(action, typeId, today))}
        />
      </Section>
      {(type?.isCalculable || source !== 'value') && (
        <SegmentedControl
          label={t('Method')}
          options={listSourceOptions(t, isFormulaOffered)}
          selectedId={source}
          onSelect={(newSource) => setAction(changeValueSource(action, newSource, today))}
        />
      )}
      <ActionValueEditor action={action} onChange={setAction} />
    </PartSheet>
  );
}

function listSourceOptions(t: Translator, isFormulaOffered: boolean): { id: ValueSource; title: string }[] {
  return [
    { id: 'value', title: t('Fixed') },
    { id: 'template', title: t('Template') },
    ...(isFormulaOffered ? [{ id: 'formula' as const, title: t('Formula') }] : []),
  ];
}

function ActionValueEditor({
  action,
  onChange,
}: {
  action: RuleAction;
  onChange: (action: RuleAction) => void;
}): ReactElement {
  const t = useTranslator();
  const { valueKind = 'none', valueLabel, field = '' } = findActionType(action) ?? {};
  const changeValue = (value: unknown): void => onChange({ ...action, value });
  if (getValueSource(action) === 'formula') {
    return (
      <FormulaField
        formula={action.options?.formula ?? ''}
        onChange={(formula) => onChange(replaceOptions(action, { formula }))}
      />
    );
  }
  if (typeof action.options?.template === 'string') {
    return (
      <MaskedTextField
        {...LITERAL_INPUT_PROPS}
        label={t('Template')}
        value={action.options.template}
        // The iOS keyboard types curly quotes, which Handlebars does not accept.
        onChangeText={(template) => onChange(replaceOptions(action, { template: template.replace(/[“”]/g, '"') }))}
        multiline
        style={MULTILINE_STYLE}
      />
    );
  }
  if (valueKind === 'amount') {
    return <SignedAmountEditor value={action.value} onChange={changeValue} />;
  }
  return (
    <ValueEditor
      kind={valueKind}
      label={valueLabel?.(t) ?? ''}
      field={field}
      value={action.value}
      onChange={changeValue}
    />
  );
}

function getActionHint(t: Translator, action: RuleAction): string | undefined {
  const { op, field } = action;
  if (getValueSource(action) === 'formula') {
    return t('Calculate the value as in a spreadsheet, such as {{examples}}.', {
      examples: formatList(t, FORMULA_EXAMPLES, 'or'),
    });
  }
  if (getValueSource(action) === 'template') {
    return t('Insert the transaction’s own values, such as {{examples}}. Amounts are in hundredths.', {
      examples: formatList(t, TEMPLATE_EXAMPLES, 'or'),
    });
  }
  if (op === 'delete-transaction') {
    return t('A matching transaction isn’t imported.');
  }
  if (op !== 'set') {
    return t('No space is added, so type one if you want it.');
  }
  return field === 'payee_name' ? t('A payee with this name is created when the rule first needs it.') : undefined;
}
