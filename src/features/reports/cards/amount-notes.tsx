import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Translator } from '../../../core/foundation/i18n/translator';
import type { AmountNotes } from '../../../core/reports/report-amount';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';
import { useTranslator } from '../../../ui/use-translator';

const NOTE_TEXTS: [keyof AmountNotes, (t: Translator, amount: string) => string][] = [
  ['includedUncategorized', (t, amount) => t('Includes {{amount}} uncategorized', { amount })],
  ['includedExcludedCategories', (t, amount) => t('Includes {{amount}} that Budget leaves out of Spent', { amount })],
  ['includedLater', (t, amount) => t('Includes {{amount}} dated later', { amount })],
  ['omittedLater', (t, amount) => t('Leaves out {{amount}} dated later', { amount })],
  ['omittedTransfers', (t, amount) => t('Leaves out {{amount}} in transfers', { amount })],
];

/** Says why a figure differs from the one on another screen. */
export function AmountNoteList({ notes }: { notes: AmountNotes }): ReactElement | null {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const texts = NOTE_TEXTS.flatMap(([key, getText]) => (notes[key] ? getText(t, formatAmount(notes[key])) : []));
  return texts.length === 0 ? null : (
    <View>
      {texts.map((text) => (
        <Text key={text} variant="caption" color="textSecondary">
          {text}
        </Text>
      ))}
    </View>
  );
}
