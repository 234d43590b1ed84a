import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AmountKeypad } from '../../components/amounts/amount-keypad';
import { NotesField } from '../../components/forms/notes-field';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getCategorySide } from '../../core/domain/transactions/category-side';
import { getMinorUnit } from '../../core/foundation/money/currencies';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Chip } from '../../ui/controls/chip';
import { ICONS } from '../../ui/elements/icons';
import { FormPanel, useKeyboardClearance } from '../../ui/layout/form-panel';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useFontScale } from '../../ui/theme/use-is-large-text';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';
import { applyFieldKey, isAmountFieldEmpty, isOutflowResult, type AmountField } from './amount-field';
import { AmountHeader } from './amount-header';
import { findFormError } from './form-texts';
import { OwedRow } from './owed-row';
import { SaveBar, SplitTotal } from './save-bar';
import { SplitLineRow } from './split-line-row';
import {
  assignRemainder,
  createSplitLine,
  getAmountField,
  removeEmptyLines,
  removeSplitLine,
  setAmountField,
  splitEvenly,
  startSplit,
  TOTAL_FIELD_ID,
  updateSplitLine,
} from './split-lines';
import { TransactionFields } from './transaction-fields';
import type { FormEdits, SplitLineForm, TransactionForm } from './transaction-form';
import { useBalancePreviews } from './use-balance-previews';

/** The distance from the top of the page to the bottom of the card's first row. */
const FIRST_ROW_BOTTOM = 3 * MIN_TOUCH_SIZE + SPACING.xxl;

const CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md };
const SPLIT_ACTIONS_STYLE = { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm } as const;

interface TransactionEditorProps {
  form: TransactionForm;
  /** The stored version of an existing transaction. */
  savedForm?: TransactionForm;
  /** Disables Save for any value of `form`. */
  formError?: string;
  /** Shown between the amount and the cards. */
  header?: ReactNode;
  /** The last row of the notes card. */
  extraRow?: ReactNode;
  footer?: ReactNode;
  onChange: (updateEdits: (edits: FormEdits) => FormEdits) => void;
  onSave: (form: TransactionForm) => void;
}

/** Shows the page that Add Transaction and Edit Transaction share. */
export function TransactionEditor({
  form,
  savedForm,
  formError,
  header,
  extraRow,
  footer,
  onChange,
  onSave,
}: TransactionEditorProps): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const { maskText } = useMoneyFormatter();
  const names = useBudgetQuery(getDisplayNames);
  const hasCategory = useBudgetQuery(getCategorySide, form.accountId, form.payee.payeeId) !== 'none';
  const isTransfer = Boolean(names.payees[form.payee.payeeId ?? '']?.transferAccountId);
  const isPurchase = hasCategory && !isTransfer && isOutflowResult(form.amount);
  const balances = useBalancePreviews(form, savedForm);
  const minorUnit = getMinorUnit(useDisplayPreferences().currencyCode);
  const keyboardClearance = useKeyboardClearance();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  // The amount that the keypad edits. Null hides the keypad.
  const [activeFieldId, setActiveFieldId] = useState<string | null>(
    isAmountFieldEmpty(form.amount) ? TOTAL_FIELD_ID : null,
  );
  const hideKeypad = (): void => setActiveFieldId(null);
  const setFields = (fields: FormEdits): void => onChange((edits) => ({ ...edits, ...fields }));
  const [visibleHeight, setVisibleHeight] = useState(0);
  const lastVisibleRowOffset = Math.max(0, visibleHeight - FIRST_ROW_BOTTOM * useFontScale());
  const revealRow = useCallback(
    (offsetY: number) => scrollViewRef.current?.scrollTo({ y: Math.max(0, offsetY - lastVisibleRowOffset) }),
    [lastVisibleRowOffset],
  );

  function showKeypad(fieldId: string): void {
    Keyboard.dismiss();
    setActiveFieldId(fieldId);
  }

  function editAmount(fieldId: string, editField: (field: AmountField) => AmountField): void {
    onChange((edits) => {
      const currentForm = { ...form, ...edits };
      return { ...edits, ...setAmountField(currentForm, fieldId, editField(getAmountField(currentForm, fieldId))) };
    });
  }

  function addLines(newLines: SplitLineForm[]): void {
    const [firstLine] = newLines;
    setFields({ lines: [...form.lines, ...newLines] });
    showKeypad(firstLine === undefined || isAmountFieldEmpty(form.amount) ? TOTAL_FIELD_ID : firstLine.id);
  }

  const splitRows = [
    ...form.lines.map((line) => (
      <SplitLineRow
        key={line.id}
        form={form}
        line={line}
        balance={balances.get(line.categoryId)}
        isActive={line.id === activeFieldId}
        onChange={(fields) => setFields(updateSplitLine(form, line.id, fields))}
        onRemove={() => {
          hideKeypad();
          setFields(removeSplitLine(form, line.id));
        }}
        onAmountPress={() => showKeypad(line.id)}
        onFocus={hideKeypad}
        onReveal={revealRow}
      />
    )),
    <View key="actions" style={SPLIT_ACTIONS_STYLE}>
      <View style={{ flex: 1 }}>
        <ListRow
          title={t('Add Line')}
          titleColor="accent"
          icon={ICONS.add}
          accessory={null}
          onPress={() => addLines([createSplitLine(form)])}
        />
      </View>
      {form.lines.length > 1 && !isAmountFieldEmpty(form.amount) && (
        <Chip label={t('Split Evenly')} onPress={() => setFields(splitEvenly(form, minorUnit))} />
      )}
    </View>,
  ];
  const formToSave = removeEmptyLines({
    ...form,
    categoryId: hasCategory && form.lines.length === 0 ? form.categoryId : null,
    notes: form.ruleNotes ?? form.notes,
  });
  const saveBar = (
    <SaveBar
      form={form}
      formError={formError ?? findFormError(t, formToSave, names)}
      onAssignRemainder={() => setFields(assignRemainder(form, minorUnit))}
      onSave={() => onSave(formToSave)}
    />
  );
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        onScrollBeginDrag={hideKeypad}
        contentContainerStyle={[readableWidth, CONTENT_STYLE]}
      >
        <AmountHeader
          field={form.amount}
          isActive={activeFieldId === TOTAL_FIELD_ID}
          onPress={() => showKeypad(TOTAL_FIELD_ID)}
          onPaste={(field) => editAmount(TOTAL_FIELD_ID, () => field)}
        />
        {header}
        <TransactionFields
          form={form}
          hasCategory={hasCategory}
          balance={balances.get(form.categoryId)}
          splitRows={splitRows}
          onChange={setFields}
          onSplit={() => addLines(startSplit(form))}
          onFocus={hideKeypad}
        />
        <Section
          footer={
            form.ruleNotes === null
              ? undefined
              : t('A rule saves the notes as “{{notes}}”.', { notes: maskText(form.ruleNotes) })
          }
        >
          <NotesField value={form.notes} onChangeText={(notes) => setFields({ notes })} onFocus={hideKeypad} />
          {isPurchase && <OwedRow form={form} onChange={setFields} onFocus={hideKeypad} />}
          {!form.isReconciled && (
            <SwitchRow
              title={t('Cleared')}
              value={form.isCleared}
              onValueChange={(isCleared) => setFields({ isCleared })}
            />
          )}
          {extraRow}
        </Section>
        {footer}
      </KeyboardAwareScrollView>
      <FormPanel>
        {form.lines.length > 0 && <SplitTotal field={form.amount} />}
        {activeFieldId === null ? (
          saveBar
        ) : (
          <AmountKeypad
            input={getAmountField(form, activeFieldId).input}
            onKeyPress={(key, mode) => editAmount(activeFieldId, (field) => applyFieldKey(field, key, mode))}
          >
            {saveBar}
          </AmountKeypad>
        )}
      </FormPanel>
    </>
  );
}
