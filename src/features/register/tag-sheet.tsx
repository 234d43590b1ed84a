import { useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { TagChip } from '../../components/tag-chip';
import { normalizeTagName } from '../../core/tags/request-tag-edit';
import { listRecentTagNames, suggestTags } from '../../core/tags/suggest-tags';
import { describeTagEditRefusal, findTagSyntaxRefusal } from '../../core/tags/tag-edit-refusal';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useTags } from '../../hooks/use-tags';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface TagSheetProps {
  onSelect: (tagName: string) => void;
  onClose: () => void;
}

const SUGGESTION_STYLE: ViewStyle = {
  minHeight: MIN_TOUCH_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal: SPACING.lg,
};

/** Chooses an existing tag or names a new one. It closes itself after a choice. */
export function TagSheet({ onSelect, onClose }: TagSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const tags = useTags();
  const knownNames = [...useBudgetQuery(listRecentTagNames), ...tags.map((tag) => tag.name)];
  const visibleNames = knownNames.filter((name) => !tags.some((tag) => tag.isHidden && tag.name === name));
  const typedName = normalizeTagName(text);
  const suggestedNames = suggestTags(visibleNames, typedName);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function selectTag(name: string): void {
    const refusal = findTagSyntaxRefusal(name);
    if (refusal === null) {
      onClose();
      onSelect(name);
    } else {
      setError(describeTagEditRefusal(refusal));
    }
  }

  return (
    <Sheet title="Add Tag" onClose={onClose} action={{ label: 'Add', onPress: () => selectTag(typedName) }}>
      <ScrollScreen>
        <TextField
          label="Tag name"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={() => selectTag(typedName)}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        {suggestedNames.length > 0 && (
          <Section title="Your Tags">
            {suggestedNames.map((name) => (
              <Touchable key={name} aria-label={`#${name}`} onPress={() => selectTag(name)} style={SUGGESTION_STYLE}>
                <TagChip name={name} size="large" />
              </Touchable>
            ))}
          </Section>
        )}
      </ScrollScreen>
    </Sheet>
  );
}
