import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { ErrorText } from '../elements/error-text';
import { Text } from '../elements/text';
import { TextInput, type TextInputProps } from './text-input';
import { RADIUS, SPACING } from '../theme/theme';

/** An input with its label above and its error below. */
export function TextField({ error, style, ...inputProps }: TextInputProps & { error?: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="secondary" color="textSecondary" aria-hidden style={styles.label}>
        {inputProps.label}
      </Text>
      <TextInput {...inputProps} style={[styles.input, error ? styles.invalidInput : null, style]} />
      {error ? (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.lg, fontWeight: '600' },
  error: { paddingHorizontal: SPACING.lg },
  input: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.negative },
}));
