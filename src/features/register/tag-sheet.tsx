import { useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { TagChip } from '../../components/transactions/tag-chip';
import {
  describeTagEditRejection,
  findTagSyntaxRejection,
  normalizeTagName,
} from '../../core/domain/tags/request-tag-edit';
import { listRecentTagNames, suggestTags } from '../../core/domain/tags/suggest-tags';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useTags } from '../../hooks/domain/use-tags';
import { TextField } from '../../ui/controls/text-field';
import { Touchable } from '../../ui/controls/touchable';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Section } from '../../ui/lists/section';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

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
  const t = useTranslator();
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
    const rejection = findTagSyntaxRejection(name);
    if (rejection === null) {
      onClose();
      onSelect(name);
    } else {
      setError(describeTagEditRejection(t, rejection));
    }
  }

  return (
    <Sheet title={t('Add Tag')} onClose={onClose}>
      <ScrollScreen>
        <TextField
          label={t('Tag name')}
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={() => selectTag(typedName)}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        {suggestedNames.length > 0 && (
          <Section title={t('Your Tags')}>
            {suggestedNames.map((name) => (
              <Touchable key={name} aria-label={`#${name}`} onPress={() => selectTag(name)} style={SUGGESTION_STYLE}>
                <TagChip name={name} size="large" />
              </Touchable>
            ))}
          </Section>
        )}
      </ScrollScreen>
      <SavePanel label={t('Add')} onSave={() => selectTag(typedName)} />
    </Sheet>
  );
}
