import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TagChip } from '../../components/transactions/tag-chip';
import {
  deleteTag,
  describeTagEditRejection,
  normalizeTagName,
  requestTagEdit,
} from '../../core/domain/tags/request-tag-edit';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useTags } from '../../hooks/domain/use-tags';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ColorPicker } from './color-picker';

/** Edits the tag `tagName`, or creates a tag when it is null. */
export function TagEditorScreen({ tagName }: { tagName: string | null }): ReactElement {
  const t = useTranslator();
  const { budget, syncScheduler } = useBudgetSession();
  const { runUndoableCommand } = useBudgetCommands();
  const tag = useTags().find((candidate) => candidate.name === tagName);
  const [name, setName] = useState(tagName ?? '');
  const [chosenColor, setChosenColor] = useState<string | null>();
  const [errorText, setErrorText] = useState<string | null>(null);
  const { submitForm } = useForm(name !== (tagName ?? '') || chosenColor !== undefined);
  const color = chosenColor === undefined ? (tag?.color ?? null) : chosenColor;

  function changeName(text: string): void {
    setName(text);
    setErrorText(null);
  }

  function saveTag(): 'saved' | null {
    try {
      const result = requestTagEdit(budget, { previousName: tagName, name, color: chosenColor });
      if (result.isOk) {
        void syncScheduler.syncNow();
        return 'saved';
      }
      setErrorText(describeTagEditRejection(t, result.rejection));
    } catch (error) {
      setErrorText(t('Not saved. {{reason}}', { reason: describeError(t, error) }));
    }
    return null;
  }

  function removeTag(deletedName: string): void {
    submitForm(() =>
      runUndoableCommand({ type: 'deleteTag', name: deletedName }, (change) =>
        deleteTag(change, budget.settings, deletedName),
      ),
    );
  }

  return (
    <>
      <ScrollScreen>
        <View aria-hidden style={{ alignItems: 'center' }}>
          <TagChip name={normalizeTagName(name) || t('tag')} color={color} size="large" />
        </View>
        <TextField
          label={t('Name')}
          value={name}
          onChangeText={changeName}
          error={errorText}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={tagName === null}
          returnKeyType="done"
        />
        <Section
          title={t('Color')}
          footer={tag && t('A new name replaces the tag in every note. Deleting the tag leaves notes as they are.')}
        >
          <ColorPicker selectedColor={color} onSelect={setChosenColor} />
        </Section>
        {tag && <Button variant="destructive" label={t('Delete Tag')} onPress={() => removeTag(tag.name)} />}
      </ScrollScreen>
      <SavePanel onSave={() => submitForm(saveTag)} />
    </>
  );
}
