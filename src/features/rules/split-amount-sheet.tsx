import { useState, type ReactElement } from 'react';
import { FormulaField } from '../../components/forms/formula-field';
import { PercentField } from '../../components/forms/percent-field';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { isFormulaAction } from '../../core/domain/rules/formula-action';
import { isFiniteNumber } from '../../core/domain/rules/rule';
import type { Translator } from '../../core/foundation/i18n/translator';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { findActionError, replaceOptions } from './action-form';
import type { ActionSheetProps } from './action-sheet';
import { PartSheet } from './part-sheet';
import { SignedAmountEditor } from './signed-amount-editor';
import { hasLegacyFormulas } from '../../core/domain/rules/legacy-formulas';
import { useServerVersion } from '../../hooks/runtime/use-server-version';

const FORMULA_EXAMPLE = '=parent_amount / 3';

function listMethodOptions(t: Translator): { id: string; title: string; hint: string }[] {
  return [
    { id: 'fixed-amount', title: t('Fixed'), hint: t('Fixed amounts are taken first.') },
    { id: 'fixed-percent', title: t('Percent'), hint: t('A share of what the fixed amounts leave.') },
    {
      id: 'remainder',
      title: t('Remainder'),
      hint: t('Whatever the other lines leave. Several remainder lines share it equally.'),
    },
    {
      id: 'formula',
      title: t('Formula'),
      hint: t('Calculate the value as in a spreadsheet, such as {{examples}}.', { examples: FORMULA_EXAMPLE }),
    },
  ];
}

/** Edits how much of the transaction one split line takes. */
export function SplitAmountSheet({ initialAction, onDone, onClose }: ActionSheetProps): ReactElement {
  const t = useTranslator();
  const [action, setAction] = useState(initialAction);
  const serverVersion = useServerVersion();
  const isFormulaOffered = isFormulaAction(initialAction) || !hasLegacyFormulas(serverVersion);
  const method = action.options?.method ?? '';
  const changeValue = (value: number | undefined): void => setAction({ ...action, value });

  function changeMethod(newMethod: string): void {
    if (newMethod !== method) {
      setAction({
        ...action,
        value: newMethod === 'fixed-amount' ? 0 : null,
        options: { ...action.options, method: newMethod, formula: newMethod === 'formula' ? '=' : undefined },
      });
    }
  }

  return (
    <PartSheet
      title={t('Line Amount')}
      hasChanges={action !== initialAction}
      error={findActionError(t, action)}
      hint={listMethodOptions(t).find(({ id }) => id === method)?.hint}
      onDone={() => onDone(action)}
      onClose={onClose}
    >
      <Section>
        <ChoiceRow
          title={t('Method')}
          options={listMethodOptions(t).filter(({ id }) => id !== 'formula' || isFormulaOffered)}
          selectedId={method}
          onSelect={changeMethod}
        />
      </Section>
      {method === 'fixed-amount' && <SignedAmountEditor value={action.value} onChange={changeValue} />}
      {method === 'fixed-percent' && (
        <PercentField
          label={t('Percentage')}
          initialPercent={isFiniteNumber(action.value) ? action.value : undefined}
          onChange={changeValue}
        />
      )}
      {method === 'formula' && (
        <FormulaField
          formula={action.options?.formula ?? ''}
          onChange={(formula) => setAction(replaceOptions(action, { formula }))}
        />
      )}
    </PartSheet>
  );
}
