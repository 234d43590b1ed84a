import { useState, type ReactElement } from 'react';
import { useForm } from '../../hooks/input/use-form';
import { TextField } from '../../ui/controls/text-field';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { MaskedTextField } from '../amounts/masked-text-field';

interface TextPromptSheetProps {
  title: string;
  label: string;
  initialText?: string;
  isMultiline?: boolean;
  /** Returns the error text to show beside the field, or null when `text` is valid. */
  validateText?: (text: string) => string | null;
  /** Returns whether the text was saved. The sheet then closes itself. */
  onSave: (text: string) => boolean;
  onClose: () => void;
}

const MULTILINE_STYLE = { minHeight: 160, textAlignVertical: 'top' } as const;

/** Edits one name or note. */
export function TextPromptSheet({
  title,
  label,
  initialText = '',
  isMultiline = false,
  validateText,
  onSave,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const { cancelForm } = useForm(text !== initialText, onClose);
  // Only a note, not a name, can contain amounts.
  const Field = isMultiline ? MaskedTextField : TextField;

  function saveText(): void {
    const validationError = validateText?.(text) ?? null;
    setError(validationError);
    if (validationError === null && onSave(text)) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={cancelForm}>
      <ScrollScreen>
        <Field
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={isMultiline ? undefined : saveText}
          error={error}
          multiline={isMultiline}
          style={isMultiline && MULTILINE_STYLE}
          autoFocus
        />
      </ScrollScreen>
      <SavePanel onSave={saveText} />
    </Sheet>
  );
}
