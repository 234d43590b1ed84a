import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/button';
import { ErrorText } from '../elements/error-text';
import { Text } from '../elements/text';
import { createStyles } from '../theme/create-styles';
import { SPACING } from '../theme/theme';
import { useTranslator } from '../use-translator';
import { FormPanel } from './form-panel';

interface SavePanelProps {
  /** Defaults to Save. */
  label?: string;
  /** Why Save is disabled, or what it will do. */
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  onSave: () => void;
}

/** The button that submits a form, docked under its content. */
export function SavePanel({ label, hint, errorMessage, onSave, ...buttonProps }: SavePanelProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <FormPanel>
      {(errorMessage ?? hint) !== undefined && (
        <View style={styles.message}>
          {errorMessage === undefined ? (
            <Text variant="secondary" color="textSecondary" aria-live="polite" style={styles.hint}>
              {hint}
            </Text>
          ) : (
            <ErrorText message={errorMessage} />
          )}
        </View>
      )}
      <Button {...buttonProps} label={label ?? t('Save')} onPress={onSave} />
    </FormPanel>
  );
}

const useStyles = createStyles(() => ({
  message: { alignItems: 'center', padding: SPACING.xs },
  hint: { textAlign: 'center' },
}));
