import { useState, type ReactElement } from 'react';
import { MaskedTextField } from '../../components/amounts/masked-text-field';
import { DateRow } from '../../components/pickers/date-row';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { maskCardNumbers } from '../../core/imports/mask-card-numbers';
import { importBankMessage, type BankMessageResult } from '../../core/imports/sources/message/import-bank-message';
import { MAX_MESSAGE_LENGTH } from '../../core/imports/sources/message/parser/parse-bank-message';
import { createRandomId, deriveId } from '../../core/storage/changes/row-id';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { showToast } from '../../ui/feedback/show-toast';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const FIELD_STYLE = { minHeight: 140, textAlignVertical: 'top' } as const;

type ResultStatus = BankMessageResult['status'];

const RESULT_TEXTS: Record<ResultStatus, LazyText> = {
  ignored: (t) => t('No payment found. One-time codes, declines and reminders aren’t imported.'),
  repeated: (t) =>
    t('This message was pasted before. Import it anyway if you discarded it, or if it’s a second payment.'),
  discarded: (t) => t('One of your rules deletes this payment.'),
  matched: (t) => t('This payment already has a transaction.'),
  queued: (t) => t('Added to Pending Imports.'),
  added: (t) => t('Added a transaction.'),
};

const ERROR_STATUSES: ResultStatus[] = ['ignored', 'repeated'];

export function PasteMessageScreen({ initialText }: { initialText: string }): ReactElement {
  const t = useTranslator();
  const { budget } = useBudgetSession();
  const { clipboard } = useServices();
  const [text, setText] = useState(initialText);
  const [date, setDate] = useState(useToday());
  const [error, setError] = useState<string | null>(null);
  const [isRepeated, setIsRepeated] = useState(false);
  const { submitForm } = useForm(text !== initialText);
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
      setError(t('There’s nothing to paste. Copy the message first.'));
    } else {
      changeText(clipboardText);
    }
  }

  /** Returns null when the form stays open to show an error. */
  function importMessage(): ResultStatus | null {
    try {
      const invocationId = isRepeated
        ? createRandomId(budget.cryptoProvider)
        : deriveId('pasted-message', date, maskCardNumbers(text.trim()));
      const { status } = importBankMessage(budget, { invocationId, text, date });
      if (ERROR_STATUSES.includes(status)) {
        setError(RESULT_TEXTS[status](t));
        setIsRepeated(status === 'repeated');
        return null;
      }
      showToast(RESULT_TEXTS[status](t));
      return status;
    } catch (cause) {
      setError(t('Not imported. {{reason}}', { reason: describeError(t, cause) }));
      return null;
    }
  }

  return (
    <ScrollScreen>
      <MaskedTextField
        label={t('Message')}
        placeholder={t('A text or notification from your bank')}
        value={text}
        onChangeText={changeText}
        error={isTooLong ? t('That’s too long. Paste one message at a time.') : error}
        multiline
        autoCorrect={false}
        style={FIELD_STYLE}
      />
      <Section footer={t('Only the amount, the merchant and the card’s last digits are kept.')}>
        <ListRow
          title={t('Paste from Clipboard')}
          titleColor="accent"
          icon={ICONS.paste}
          accessory={null}
          onPress={pasteText}
        />
        <DateRow title={t('Received')} date={date} onChange={changeDate} />
      </Section>
      <Button
        label={isRepeated ? t('Import Anyway') : t('Import')}
        isDisabled={text.trim() === '' || isTooLong}
        onPress={() => submitForm(importMessage)}
      />
    </ScrollScreen>
  );
}
