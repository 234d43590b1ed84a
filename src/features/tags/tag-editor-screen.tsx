import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TagChip } from '../../components/transactions/tag-chip';
import { describeError } from '../../core/foundation/errors/describe-error';
import { deleteTag } from '../../core/domain/tags/delete-tag';
import { normalizeTagName, requestTagEdit } from '../../core/domain/tags/request-tag-edit';
import { describeTagEditRejection } from '../../core/domain/tags/tag-edit-rejection';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useTags } from '../../hooks/domain/use-tags';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';
import { HeaderButton } from '../../ui/controls/header-button';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { TextField } from '../../ui/controls/text-field';
import { ColorPicker } from './color-picker';

/** `tagName` is null for a new tag. */
export function TagEditorScreen({ tagName }: { tagName: string | null }): ReactElement {
  const { budget, syncScheduler } = useBudgetSession();
  const runCommand = useUndoableCommand();
  const tag = useTags().find((candidate) => candidate.name === tagName);
  const [name, setName] = useState(tagName ?? '');
  const [chosenColor, setChosenColor] = useState<string | null>();
  const [errorText, setErrorText] = useState<string | null>(null);
  const submitForm = useFormSubmission(name !== (tagName ?? '') || chosenColor !== undefined);
  const color = chosenColor === undefined ? (tag?.color ?? null) : chosenColor;

  function changeName(text: string): void {
    setName(text);
    setErrorText(null);
  }

  function saveTag(): 'saved' | null {
    try {
      const rejection = requestTagEdit(budget, { previousName: tagName, name, color: chosenColor });
      if (rejection === null) {
        void syncScheduler.syncNow();
        return 'saved';
      }
      setErrorText(describeTagEditRejection(rejection));
    } catch (error) {
      setErrorText(`Not saved. ${describeError(error)}`);
    }
    return null;
  }

  function removeTag(deletedName: string): void {
    submitForm(() =>
      runCommand(`Deleted #${deletedName}`, (change) => deleteTag(change, budget.settings, deletedName)),
    );
  }

  return (
    <ScrollScreen>
      <Stack.Screen
        options={{ headerRight: () => <HeaderButton label="Save" onPress={() => submitForm(saveTag)} /> }}
      />
      <View aria-hidden style={{ alignItems: 'center' }}>
        <TagChip name={normalizeTagName(name) || 'tag'} color={color} size="large" />
      </View>
      <TextField
        label="Name"
        value={name}
        onChangeText={changeName}
        error={errorText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={tagName === null}
        returnKeyType="done"
      />
      <Section
        title="Color"
        footer={tag && 'A new name replaces the tag in every note. Deleting the tag leaves notes as they are.'}
      >
        <ColorPicker selectedColor={color} onSelect={setChosenColor} />
      </Section>
      {tag && <Button variant="destructive" label="Delete Tag" onPress={() => removeTag(tag.name)} />}
    </ScrollScreen>
  );
}
