import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { completeTag, listRecentTagNames, suggestTags } from '../../core/domain/tags/suggest-tags';
import { findTagAtCursor, parseTags, type TagAtCursor } from '../../core/foundation/text/parse-tags';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useTags } from '../../hooks/domain/use-tags';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { TextInput } from '../../ui/controls/text-input';
import { Touchable } from '../../ui/controls/touchable';
import { ICONS } from '../../ui/elements/icons';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { useMaskedInput } from '../amounts/masked-text-field';
import { TagChip } from '../transactions/tag-chip';

interface NotesFieldProps {
  value: string;
  onChangeText: (notes: string) => void;
  onFocus?: () => void;
}

/** A form row for notes. Under the text it shows the tags as chips, or suggestions while a tag is being typed. */
export function NotesField({ value, onChangeText, onFocus }: NotesFieldProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  // Null stands for the end of the text, until the input reports the cursor that follows an edit.
  const [cursorIndex, setCursorIndex] = useState<number | null>(0);
  const tagAtCursor = findTagAtCursor(value, cursorIndex ?? value.length);

  function changeNotes(notes: string): void {
    setCursorIndex(null);
    onChangeText(notes);
  }

  const { inputProps, isMasked, showNumbers } = useMaskedInput(value, changeNotes);
  return (
    <View style={styles.field}>
      <View style={[styles.inputRow, isMasked && styles.maskedRow]}>
        <TextInput
          label={t('Notes')}
          placeholder={t('Notes, #tags')}
          {...inputProps}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          onFocus={() => onFocus?.()}
          returnKeyType="done"
          style={styles.input}
        />
        {isMasked && <Chip label={t('Show')} icon={ICONS.visible} onPress={showNumbers} />}
        {!isMasked && value !== '' && (
          <IconButton
            label={t('Clear notes')}
            icon={ICONS.clear}
            color="textSecondary"
            onPress={() => changeNotes('')}
          />
        )}
      </View>
      {tagAtCursor === null ? (
        <NoteTags notes={value} />
      ) : (
        <TagSuggestions notes={value} tagAtCursor={tagAtCursor} onChangeNotes={changeNotes} />
      )}
    </View>
  );
}

function NoteTags({ notes }: { notes: string }): ReactElement | null {
  const styles = useStyles();
  const names = parseTags(notes);
  return names.length === 0 ? null : (
    <View style={[styles.chips, styles.noteTags]}>
      {names.map((name) => (
        <TagChip key={name} name={name} size="large" />
      ))}
    </View>
  );
}

interface TagSuggestionsProps {
  notes: string;
  tagAtCursor: TagAtCursor;
  onChangeNotes: (notes: string) => void;
}

function TagSuggestions({ notes, tagAtCursor, onChangeNotes }: TagSuggestionsProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const tags = useTags();
  const excludedNames = [...parseTags(notes), ...tags.filter((tag) => tag.isHidden).map((tag) => tag.name)];
  const candidates = [...useBudgetQuery(listRecentTagNames), ...tags.map((tag) => tag.name)];
  const suggestions = suggestTags(
    candidates.filter((name) => !excludedNames.includes(name)),
    tagAtCursor.prefix,
  );
  if (suggestions.length === 0) {
    return <NoteTags notes={notes} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((name) => (
        <Touchable
          key={name}
          aria-label={t('Add #{{name}}', { name })}
          onPress={() => onChangeNotes(completeTag(notes, tagAtCursor, name))}
          style={styles.suggestion}
        >
          <TagChip name={name} size="large" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  field: { backgroundColor: colors.surface },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  maskedRow: { gap: SPACING.sm, paddingEnd: SPACING.sm },
  input: { flex: 1, paddingStart: SPACING.lg },
  chips: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  noteTags: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10 },
  suggestion: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
