import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useForm } from '../../hooks/input/use-form';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface PartSheetProps {
  title: string;
  hasChanges: boolean;
  /** Blocks Done, and is shown once Done has been pressed. */
  error: string | null;
  hint?: string;
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the form for one condition or action. The value's control is the last child. */
export function PartSheet({ title, hasChanges, error, hint, onDone, onClose, children }: PartSheetProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { cancelForm } = useForm(hasChanges, onClose);

  function submitPart(): void {
    setIsSubmitted(true);
    if (error === null) {
      onDone();
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={cancelForm}>
      <ScrollScreen>
        {children}
        <View style={styles.notes}>
          {isSubmitted && error !== null && <ErrorText message={error} />}
          {hint !== undefined && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      </ScrollScreen>
      <SavePanel label={t('Done')} onSave={submitPart} />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  notes: { gap: SPACING.sm, marginTop: -SPACING.lg, paddingHorizontal: SPACING.lg },
}));
