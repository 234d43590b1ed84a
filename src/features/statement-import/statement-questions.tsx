import type { ReactElement } from 'react';
import { formatDate } from '../../core/foundation/dates/format-date';
import { formatList } from '../../core/foundation/i18n/format-list';
import type { Amount } from '../../core/foundation/money/amount';
import type { ColumnMapping } from '../../core/imports/sources/statement/mapping/column-mapping';
import type { MappingQuestion } from '../../core/imports/sources/statement/mapping/find-mapping-question';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { useTranslator } from '../../ui/use-translator';

interface RowQuestionProps<Kind = MappingQuestion['kind']> {
  question: MappingQuestion & { kind: Kind };
  onAnswer: (mappings: ColumnMapping[]) => void;
}

export function RowQuestion({ question, onAnswer }: RowQuestionProps): ReactElement {
  return question.kind === 'date' ? (
    <DateQuestion question={question} onAnswer={onAnswer} />
  ) : (
    <AmountQuestion question={question} onAnswer={onAnswer} />
  );
}

function DateQuestion({ question, onAnswer }: RowQuestionProps<'date'>): ReactElement {
  const t = useTranslator();
  const { maskText } = useMoneyFormatter();
  const { dateText, payee, answers } = question;
  const hasOneYear = new Set(answers.map(({ value }) => value.slice(0, 4))).size === 1;
  const choices = answers.map(({ value, mappings }) => ({
    // Each date is spelled in the order that it stands for.
    label: formatDate(
      t,
      value,
      mappings[0]?.dateOrder === 'dayFirst' ? 'dd/MM/yyyy' : 'MM/dd/yyyy',
      hasOneYear ? 'monthDay' : 'monthDayYear',
    ),
    onPress: () => onAnswer(mappings),
  }));
  const dates = formatList(
    t,
    choices.map(({ label }) => label),
    'or',
  );
  return (
    <Question
      title={t('Is {{dateText}} {{dates}}?', { dateText, dates })}
      message={
        payee
          ? t('It’s the date of “{{payee}}”. Your answer is remembered for this account.', { payee: maskText(payee) })
          : undefined
      }
      choices={choices}
    />
  );
}

function AmountQuestion({ question, onAnswer }: RowQuestionProps<'amount'>): ReactElement {
  const t = useTranslator();
  const { formatAmount, maskText, isHidden } = useMoneyFormatter();
  const { dateText, answers } = question;
  const payee = maskText(question.payee);
  const [magnitude = 0, otherMagnitude] = new Set(answers.map(({ value }) => Math.abs(value)));
  const isAboutSign = otherMagnitude === undefined;

  function getTitle(): string {
    const amount = formatAmount(magnitude);
    if (!isAboutSign) {
      return t('What was the amount of “{{name}}”?', { name: payee || dateText });
    }
    return payee
      ? t('Was {{amount}} at {{payee}} spent or received?', { amount, payee })
      : t('Was {{amount}} on {{dateText}} spent or received?', { amount, dateText });
  }

  function getLabel(value: Amount): string {
    const amount = formatAmount(Math.abs(value));
    if (isAboutSign) {
      return value < 0 ? t('Spent') : t('Received');
    }
    return value < 0 ? t('Spent {{amount}}', { amount }) : t('Received {{amount}}', { amount });
  }

  if (isHidden && !isAboutSign) {
    return (
      <Question
        title={getTitle()}
        message={t('Turn off Hide Balances to compare the amounts, and choose the file again.')}
        choices={[]}
      />
    );
  }
  const choices = [...answers]
    .sort((first, second) => first.value - second.value)
    .map(({ value, mappings }) => ({ label: getLabel(value), onPress: () => onAnswer(mappings) }));
  return <Question title={getTitle()} choices={choices} />;
}

interface CurrencyQuestionProps {
  currencies: string[];
  onAnswer: (currency: string) => void;
}

export function CurrencyQuestion({ currencies, onAnswer }: CurrencyQuestionProps): ReactElement {
  const t = useTranslator();
  return (
    <Question
      title={t('Which currency is your budget in?')}
      message={t('Choose it as the file names it. Other rows are skipped, because amounts are never converted.')}
      choices={currencies.map((currency) => ({ label: currency, onPress: () => onAnswer(currency) }))}
    />
  );
}

interface QuestionProps {
  title: string;
  message?: string;
  choices: { label: string; onPress: () => void }[];
}

function Question({ title, message, choices }: QuestionProps): ReactElement {
  const t = useTranslator();
  return (
    <StatusSummary
      tone="accent"
      icon={ICONS.help}
      title={title}
      message={message ?? t('Your answer is remembered for this account.')}
    >
      {choices.map((choice, index) => (
        <Button key={index} variant="secondary" {...choice} />
      ))}
    </StatusSummary>
  );
}
