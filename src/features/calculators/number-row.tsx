import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { TextInput, type TextInputProps } from '../../ui/controls/text-input';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';

const MAX_TEXT_LENGTH = 8;

interface NumberRowProps extends Pick<TextInputProps, 'label' | 'value' | 'onChangeText' | 'inputMode'> {
  unit: string;
  error: string | null;
}

/** A form row for a number that is not an amount. */
export function NumberRow({ unit, error, ...inputProps }: NumberRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, error !== null && styles.invalidRow]}>
      {isLargeText && <Text aria-hidden>{inputProps.label}</Text>}
      <View style={styles.field}>
        {!isLargeText && <Text aria-hidden>{inputProps.label}</Text>}
        <TextInput
          {...inputProps}
          accessibilityHint={unit}
          placeholder={t('Required')}
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <Text color="textSecondary" aria-hidden>
          {unit}
        </Text>
      </View>
      {error !== null && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: SPACING.lg },
  invalidRow: { paddingBottom: SPACING.sm },
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: { flex: 1, textAlign: 'right' },
}));
