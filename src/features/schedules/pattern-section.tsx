import { useState, type ReactElement } from 'react';
import { OptionPicker } from '../../components/pickers/option-picker';
import { describeRecurrencePattern } from '../../core/foundation/dates/describe-recurrence';
import { WEEKDAY_CODES, type Recurrence, type RecurrencePattern } from '../../core/foundation/dates/recurrence';
import type { Translator } from '../../core/foundation/i18n/translator';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const LAST_IN_MONTH = -1;
const DAY_VALUES = [...Array.from({ length: 31 }, (_, index) => index + 1), LAST_IN_MONTH];
const WEEKDAY_VALUES = [1, 2, 3, 4, 5, LAST_IN_MONTH];

const PATTERNS: RecurrencePattern[] = [
  ...DAY_VALUES.map((value) => ({ type: 'day' as const, value })),
  ...WEEKDAY_VALUES.flatMap((value) => WEEKDAY_CODES.map((type) => ({ type, value }))),
];

interface PatternSectionProps {
  recurrence: Recurrence;
  onChange: (patterns: RecurrencePattern[]) => void;
}

/** The days of a monthly recurrence. Without any, it repeats on the day of its start. */
export function PatternSection({ recurrence, onChange }: PatternSectionProps): ReactElement {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const patterns = recurrence.patterns ?? [];
  const titles = patterns.map((pattern) => describePattern(t, pattern));
  const options = PATTERNS.map((pattern, index) => ({
    id: index,
    pattern,
    title: describePattern(t, pattern),
    section: pattern.type === 'day' ? t('Day of the Month') : t('Weekday'),
  })).filter(({ pattern }) => !patterns.some(({ type, value }) => type === pattern.type && value === pattern.value));

  return (
    <>
      <Section footer={t('Specific days, such as the 15th and the last Friday, replace the start date’s day.')}>
        {titles.map((title, index) => (
          <ListRow
            key={index}
            title={title}
            accessory={
              <IconButton
                label={t('Remove {{name}}', { name: title })}
                icon={ICONS.clear}
                color="textSecondary"
                onPress={() => onChange(patterns.filter((_, otherIndex) => otherIndex !== index))}
              />
            }
          />
        ))}
        <ListRow
          title={t('Add a Specific Day')}
          titleColor="accent"
          icon={ICONS.add}
          accessory={null}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      {isPickerOpen && (
        <OptionPicker
          title={t('Specific Day')}
          options={options}
          onSelect={(index) => onChange([...patterns, ...PATTERNS.slice(index, index + 1)])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function describePattern(t: Translator, pattern: RecurrencePattern): string {
  return t('The {{day}}', { day: describeRecurrencePattern(t, pattern) });
}
