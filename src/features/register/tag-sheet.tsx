import { useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { TagChip } from '../../components/tag-chip';
import { isTagName } from '../../core/encoding/parse-tags';
import { listRecentTagNames, suggestTags } from '../../core/tags/suggest-tags';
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
  const typedName = text.trim().replace(/^#/, '');
  const suggestedNames = suggestTags(visibleNames, typedName);

  function selectTag(name: string): void {
    if (isTagName(name)) {
      onClose();
      onSelect(name);
    } else {
      setError('Enter one word, without spaces or #.');
    }
  }

  return (
    <Sheet title="Add Tag" onClose={onClose} action={{ label: 'Add', onPress: () => selectTag(typedName) }}>
      <ScrollScreen>
        <TextField
          label="Tag name"
          value={text}
          error={error}
          onChangeText={setText}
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
