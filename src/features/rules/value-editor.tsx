import type { ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { MaskedTextField } from '../../components/amounts/masked-text-field';
import { DateRow } from '../../components/pickers/date-row';
import { isDateValue } from '../../core/domain/rules/compile-condition';
import { isFiniteNumber, isValueRange } from '../../core/domain/rules/rule';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { IdEditor, IdListEditor } from './id-editors';
import { toList, toText, type ValueKind } from './value-kind';

/** Rules compare text literally, so the keyboard must not correct it. */
export const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const MULTILINE_STYLE = { minHeight: 120, textAlignVertical: 'top' } as const;

interface ValueEditorProps {
  kind: ValueKind;
  label: string;
  /** The rule field, which selects the rows that an id can refer to. */
  field: string;
  /** A stored value can have the wrong type. The control then starts empty. */
  value: unknown;
  allowsNegative?: boolean;
  onChange: (value: unknown) => void;
}

export function ValueEditor({ kind, allowsNegative, ...props }: ValueEditorProps): ReactElement | null {
  const t = useTranslator();
  const today = useToday();
  const { label, value, onChange } = props;
  switch (kind) {
    case 'none':
      return null;
    case 'text':
      return <MaskedTextField {...LITERAL_INPUT_PROPS} label={label} value={toText(value)} onChangeText={onChange} />;
    case 'textList':
      return (
        <MaskedTextField
          {...LITERAL_INPUT_PROPS}
          label={t('{{label}}, one on each line', { label })}
          value={toList(value).map(toText).join('\n')}
          onChangeText={(text) => onChange(text.split('\n'))}
          multiline
          style={MULTILINE_STYLE}
        />
      );
    case 'id':
      return <IdEditor {...props} />;
    case 'idList':
      return <IdListEditor {...props} />;
    case 'amount':
      return (
        <Section>
          <AmountRow
            title={label}
            amount={isFiniteNumber(value) ? value : 0}
            allowsNegative={allowsNegative}
            onChange={onChange}
          />
        </Section>
      );
    case 'amountRange': {
      const range = isValueRange(value, isFiniteNumber) ? value : { num1: 0, num2: 0 };
      return (
        <Section>
          <AmountRow
            title={t('From', { context: 'date' })}
            amount={range.num1}
            allowsNegative={allowsNegative}
            onChange={(num1) => onChange({ ...range, num1 })}
          />
          <AmountRow
            title={t('To', { context: 'date' })}
            amount={range.num2}
            allowsNegative={allowsNegative}
            onChange={(num2) => onChange({ ...range, num2 })}
          />
        </Section>
      );
    }
    case 'date':
      return (
        <Section>
          <DateRow title={label} date={isDateValue(value) ? value : today} onChange={onChange} />
        </Section>
      );
    case 'dateRange': {
      const range = isValueRange(value, isDateValue) ? value : { num1: today, num2: today };
      return (
        <Section>
          <DateRow
            title={t('From', { context: 'date' })}
            date={range.num1}
            onChange={(num1) => onChange({ ...range, num1 })}
          />
          <DateRow
            title={t('To', { context: 'date' })}
            date={range.num2}
            onChange={(num2) => onChange({ ...range, num2 })}
          />
        </Section>
      );
    }
    case 'boolean':
      return (
        <Section>
          <SwitchRow title={label} value={value === true} onValueChange={onChange} />
        </Section>
      );
  }
}
