import { useState, type ReactElement } from 'react';
import { DateRow } from '../../components/pickers/date-row';
import { MaskedTextField } from '../../components/amounts/masked-text-field';
import { createRandomId, deriveId } from '../../core/storage/changes/row-id';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import { importBankMessage } from '../../core/imports/sources/message/import-bank-message';
import { maskCardNumbers } from '../../core/imports/mask-card-numbers';
import { MAX_MESSAGE_LENGTH } from '../../core/imports/sources/message/parser/parse-bank-message';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { showToast } from '../../ui/feedback/show-toast';

const FIELD_STYLE = { minHeight: 140, textAlignVertical: 'top' } as const;

const RESULT_TEXTS = {
  ignored: 'No payment found. One-time codes, declines and reminders aren’t imported.',
  repeated: 'This message was pasted before. Import it anyway if you discarded it, or if it’s a second payment.',
  discarded: 'One of your rules deletes this payment.',
  matched: 'This payment already has a transaction.',
  queued: 'Added to Pending Imports.',
  added: 'Added a transaction.',
};

const ERROR_STATUSES: (keyof typeof RESULT_TEXTS)[] = ['ignored', 'repeated'];

export function PasteMessageScreen({ initialText }: { initialText: string }): ReactElement {
  const { budget } = useBudgetSession();
  const { clipboard } = useServices();
  const [text, setText] = useState(initialText);
  const [date, setDate] = useState(useToday());
  const [error, setError] = useState<string | null>(null);
  const [isRepeated, setIsRepeated] = useState(false);
  const submitForm = useFormSubmission(text !== initialText);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function changeText(newText: string): void {
    setText(newText);
    clearResult();
  }

  function changeDate(newDate: CalendarDate): void {
    setDate(newDate);
    clearResult();
  }

  function clearResult(): void {
    setError(null);
    setIsRepeated(false);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') {
      setError('There’s nothing to paste. Copy the message first.');
    } else {
      changeText(clipboardText);
    }
  }

  /** Returns null when the form stays open to show an error. */
  function importMessage(): keyof typeof RESULT_TEXTS | null {
    try {
      const invocationId = isRepeated
        ? createRandomId(budget.cryptoProvider)
        : deriveId('pasted-message', date, maskCardNumbers(text.trim()));
      const { status } = importBankMessage(budget, { invocationId, text, date });
      if (ERROR_STATUSES.includes(status)) {
        setError(RESULT_TEXTS[status]);
        setIsRepeated(status === 'repeated');
        return null;
      }
      showToast(RESULT_TEXTS[status]);
      return status;
    } catch (cause) {
      setError(`Not imported. ${describeError(cause)}`);
      return null;
    }
  }

  return (
    <ScrollScreen>
      <MaskedTextField
        label="Message"
        placeholder="A text or notification from your bank"
        value={text}
        onChangeText={changeText}
        error={isTooLong ? 'That’s too long. Paste one message at a time.' : error}
        multiline
        autoCorrect={false}
        style={FIELD_STYLE}
      />
      <Section footer="Only the amount, the merchant and the card’s last digits are kept.">
        <ListRow
          title="Paste from Clipboard"
          titleColor="accent"
          icon={ICONS.paste}
          accessory={null}
          onPress={pasteText}
        />
        <DateRow title="Received" date={date} onChange={changeDate} />
      </Section>
      <Button
        label={isRepeated ? 'Import Anyway' : 'Import'}
        isDisabled={text.trim() === '' || isTooLong}
        onPress={() => submitForm(importMessage)}
      />
    </ScrollScreen>
  );
}
